import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { FakeRecognitionService } from '@/dev/fakes/FakeRecognitionService';

import { confirmPicker, enterText, flushUpdates, press, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const PHOTO = { uri: 'file:///cache/Camera/photo.jpg', width: 3000, height: 4000 };
const RESIZED_URI = 'file:///cache/resized.jpg';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const mockCamera = { getPermission: jest.fn(), requestPermission: jest.fn(), takePicture: jest.fn() };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({
      getMethod: () => mockCamera.getPermission(),
      requestMethod: () => mockCamera.requestPermission(),
    }),
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockCamera.takePicture }));
      return <View testID="camera" {...props} />;
    },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  mockCamera.getPermission.mockResolvedValue(GRANTED);
  mockCamera.takePicture.mockResolvedValue(PHOTO);
});

async function openScreen({
  url = '/reading?start=camera',
  photoNoticeSeen = true,
  recognition = new FakeRecognitionService(),
} = {}) {
  const services = { ...createTestServices(), recognition };
  const recognize = jest.spyOn(recognition, 'recognize');
  const app = await renderApp({ url, services, settings: { photoNoticeSeen } });
  const listDeletedUris = () => services.images.deleteImage.mock.calls.flat().sort();
  return { ...app, recognize, listDeletedUris };
}

async function takePhoto() {
  fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  await press('Take photo');
}

/** Leaves the next call of `mock` pending until the returned function is called. */
function deferResult<Result>(mock: jest.SpyInstance<Promise<Result>>) {
  let resolveResult: (result: Result) => void;
  mock.mockReturnValueOnce(new Promise<Result>((resolve) => (resolveResult = resolve)));
  return async (result: Result) => {
    resolveResult(result);
    await flushUpdates();
  };
}

function getPressureTexts() {
  return ['Systolic', 'Diastolic', 'Pulse'].map((label) => screen.getByLabelText(label).props.value);
}

describe('the notice', () => {
  it('comes before the camera and the gallery', async () => {
    await openScreen({ photoNoticeSeen: false });
    expect(screen.getByText('Your photo is sent for recognition')).toBeOnTheScreen();
    expect(screen.queryByText(/gallery/i)).toBeNull();
    expect(mockCamera.getPermission).not.toHaveBeenCalled();
  });

  it('is shown once', async () => {
    await openScreen({ photoNoticeSeen: false });
    await press('Continue');
    await press('Type it');
    await press('From photo');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('the camera permission', () => {
  it('is requested when it is undetermined', async () => {
    mockCamera.getPermission.mockResolvedValue(UNDETERMINED);
    const answerRequest = deferResult(mockCamera.requestPermission);
    await openScreen();
    expect(screen.getByText('Kinpulse needs the camera')).toBeOnTheScreen();
    await answerRequest(GRANTED);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('can be requested again after a denial', async () => {
    mockCamera.getPermission.mockResolvedValue(DENIED);
    mockCamera.requestPermission.mockResolvedValue(GRANTED);
    await openScreen();
    await press('Allow camera');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('links to the settings after a permanent denial', async () => {
    mockCamera.getPermission.mockResolvedValue(BLOCKED);
    const { services } = await openScreen();
    await press('Open settings');
    expect(services.links.openAppSettings).toHaveBeenCalled();
  });

  it('is checked again on return to the foreground', async () => {
    mockCamera.getPermission.mockResolvedValueOnce(BLOCKED);
    await openScreen();
    act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
    });
    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('is not needed for the gallery', async () => {
    mockCamera.getPermission.mockResolvedValue(BLOCKED);
    const { services } = await openScreen();
    services.images.pickImage.mockResolvedValue(PHOTO);
    await press('Choose from gallery');
    expect(getPressureTexts()).toEqual(['128', '84', '72']);
  });
});

describe('the viewfinder', () => {
  it('disables the shutter until the camera is ready', async () => {
    await openScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('switches the torch on', async () => {
    await openScreen();
    fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });

  it('says when the camera does not start', async () => {
    await openScreen();
    fireEvent(screen.getByTestId('camera'), 'mountError');
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('takes another photo after the shutter has failed', async () => {
    mockCamera.takePicture.mockRejectedValueOnce(new Error('capture failed'));
    await openScreen();
    await takePhoto();
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    await takePhoto();
    expect(getPressureTexts()).toEqual(['128', '84', '72']);
  });

  it.each(['lipid', 'body'])(
    'opens from the %s form, which then shows the metric that was read',
    async (kind) => {
      await openScreen({ url: `/reading?kind=${kind}` });
      await press('From photo');
      await takePhoto();
      expect(getPressureTexts()).toEqual(['128', '84', '72']);
    },
  );

  it('returns to the form on Android back', async () => {
    await openScreen({ url: '/reading' });
    await enterText('Systolic', '12');
    await press('From photo');
    act(() => router.back());
    expect(await screen.findByLabelText('Systolic')).toHaveDisplayValue('12');
  });

  it('closes to Home when it was opened from there', async () => {
    const app = await openScreen();
    await press('Close');
    expect(app.getPathname()).toBe('/');
  });
});

describe('a recognized photo', () => {
  it('fills the form, and saves only on request', async () => {
    const { storage } = await openScreen();
    await takePhoto();
    expect(await storage.readings.listAll('ana')).toEqual([]);
    await press('Save reading');
    expect(await storage.readings.listAll('ana')).toMatchObject([
      { systolic: 128, diastolic: 84, pulse: 72, source: 'photo' },
    ]);
  });

  it('is uploaded as a copy of at most 1600 px, and both files are deleted', async () => {
    const { services, recognize, listDeletedUris } = await openScreen();
    await takePhoto();
    expect(services.images.createJpeg).toHaveBeenCalledWith(PHOTO, 1600);
    expect(recognize).toHaveBeenCalledWith(RESIZED_URI);
    expect(listDeletedUris()).toEqual([PHOTO.uri, RESIZED_URI]);
  });

  it('loses the highlight of the field that is edited', async () => {
    await openScreen();
    await takePhoto();
    await enterText('Diastolic', '85');
    const highlightedFields = screen.getAllByHintText('Read from your photo. Please check.');
    expect(highlightedFields.map(({ props }) => props['aria-label'])).toEqual(['Systolic', 'Pulse']);
  });

  it('opens the form on the metric and unit that were read', async () => {
    const { recognize } = await openScreen();
    recognize.mockResolvedValue(['6.1 mmol/L']);
    await takePhoto();
    expect(screen.getByLabelText('Blood glucose')).toHaveDisplayValue('6.1');
    expect(screen.getByRole('button', { name: 'mmol/L' })).toBeSelected();
  });

  it('keeps the note and the time', async () => {
    await openScreen({ url: '/reading' });
    await enterText('Notes', 'After coffee');
    await press(/^Time: /);
    await confirmPicker(new Date('2027-01-11T07:15'));
    await press('From photo');
    await takePhoto();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('After coffee');
    expect(screen.getByRole('button', { name: 'Time: 07:15' })).toBeOnTheScreen();
  });
});

describe('a photo without a result', () => {
  it.each([
    ['empty', 'No valid values found'],
    ['offline', 'Recognition unavailable, enter manually'],
  ] as const)('opens a blank form with a retake when the service is %s', async (mode, expectedTitle) => {
    const { listDeletedUris } = await openScreen({ recognition: new FakeRecognitionService(mode) });
    await takePhoto();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(getPressureTexts()).toEqual(['', '', '']);
    expect(listDeletedUris()).toEqual([PHOTO.uri, RESIZED_URI]);
    await press('Retake photo');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('leaves the keypad closed, so that its message stays in view', async () => {
    await openScreen({ recognition: new FakeRecognitionService('empty') });
    await takePhoto();
    expect(screen.getByLabelText('Systolic')).toHaveProp('autoFocus', false);
  });

  it('is deleted when it cannot be decoded', async () => {
    const { services, listDeletedUris } = await openScreen();
    services.images.createJpeg.mockRejectedValue(new Error('not an image'));
    await takePhoto();
    expect(listDeletedUris()).toEqual([PHOTO.uri]);
  });

  it.each(['Cancel', 'Close'])('ignores a reply that arrives after %s', async (buttonName) => {
    const { recognize, listDeletedUris } = await openScreen({ url: '/reading' });
    const sendReply = deferResult(recognize);
    await press('From photo');
    await takePhoto();
    await press(buttonName);
    await sendReply(['SYS 128', 'DIA 84']);
    expect(screen.queryByDisplayValue('128')).toBeNull();
    expect(listDeletedUris()).toEqual([PHOTO.uri, RESIZED_URI]);
  });

  it('uploads nothing when it is cancelled while it is being resized', async () => {
    const { services, recognize } = await openScreen();
    const finishResizing = deferResult(services.images.createJpeg);
    await takePhoto();
    await press('Cancel');
    await finishResizing({ uri: RESIZED_URI });
    expect(recognize).not.toHaveBeenCalled();
  });

  it('is deleted when the camera delivers it after the viewfinder has closed', async () => {
    const deliverPhoto = deferResult(mockCamera.takePicture);
    const { listDeletedUris } = await openScreen();
    await takePhoto();
    await press('Type it');
    await deliverPhoto(PHOTO);
    expect(listDeletedUris()).toEqual([PHOTO.uri]);
  });
});
