import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { TextInput } from 'react-native';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import * as appText from '@/components/ui/AppText';

import { makeBody, makeGlucose, makeMember, makePressure, NOW } from '../support/builders';
import { confirmPicker, enterText, flushUpdates, press, renderApp } from '../support/renderApp';

const ANA = makeMember();
const DAD = makeMember({ id: 'dad', name: 'Dad', sortIndex: 1, heightCm: 174 });

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

async function openForm(parameters = '', options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: `/reading?${parameters}`, ...options });
  return { ...app, listReadings: (memberId = 'ana') => app.storage.readings.listAll(memberId) };
}

async function savePressure(digits: string) {
  await enterText('Systolic', digits);
  await press('Save reading');
}

async function chooseMember(name: string) {
  await press(/Ana/);
  await press(name, 'radio');
}

function getFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

describe('typing a pressure', () => {
  it('opens the keypad on the systolic', async () => {
    await openForm();
    expect(screen.getByLabelText('Systolic')).toHaveProp('autoFocus', true);
  });

  it('moves the focus after a complete value', async () => {
    await openForm();
    await enterText('Systolic', '95');
    expect(getFocusedLabel()).toBe('Diastolic');
  });

  it('moves the focus back on backspace in an empty field', async () => {
    await openForm();
    const event = { nativeEvent: { key: 'Backspace' }, preventDefault: jest.fn() };
    fireEvent(screen.getByLabelText('Pulse'), 'keyPress', event);
    expect(getFocusedLabel()).toBe('Diastolic');
  });

  it('shows the status and its limit before saving', async () => {
    await openForm();
    await enterText('Systolic', '13582');
    expect(screen.getByText('High-normal')).toBeOnTheScreen();
    expect(screen.getByText('Below 140/90')).toBeOnTheScreen();
  });

  it('re-renders no text outside the number fields and their status', async () => {
    await openForm();
    await enterText('Systolic', '1');
    const renderText = jest.spyOn(appText, 'AppText');
    await enterText('Systolic', '12');
    const renderedTexts = new Set(renderText.mock.calls.map(([{ children }]) => children));
    expect([...renderedTexts]).toEqual(['Systolic', 'mmHg']);
  });
});

describe('saving', () => {
  it('stores the reading, confirms it and closes the form', async () => {
    const app = await openForm();
    await enterText('Notes', 'After coffee');
    await savePressure('1187670');
    expect(await app.listReadings()).toMatchObject([
      { systolic: 118, diastolic: 76, pulse: 70, status: 'ideal', source: 'manual', note: 'After coffee' },
    ]);
    expect(notificationAsync).toHaveBeenCalledWith('success');
    expect(screen.getByText('Saved for Ana')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  it('stores one reading on a double tap', async () => {
    const app = await openForm();
    await enterText('Systolic', '11876');
    const button = screen.getByRole('button', { name: 'Save reading' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(await app.listReadings()).toHaveLength(1);
  });

  it('keeps the form filled when the write fails', async () => {
    const { storage } = await openForm();
    jest.spyOn(storage, 'runTransaction').mockRejectedValue(new Error('disk full'));
    await savePressure('11876');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Diastolic')).toHaveDisplayValue('76');
  });

  it('refuses 80/90', async () => {
    const app = await openForm();
    await savePressure('8090');
    expect(screen.getByText('Systolic must be higher than diastolic')).toBeOnTheScreen();
    expect(await app.listReadings()).toEqual([]);
  });

  it('clears an error when the other field corrects it', async () => {
    await openForm();
    await savePressure('8090');
    await enterText('Diastolic', '50');
    expect(screen.queryByText('Systolic must be higher than diastolic')).toBeNull();
  });

  it('refuses a time in the future', async () => {
    const app = await openForm();
    await press(/^Time: /);
    await confirmPicker(new Date('2027-01-11T09:30'));
    await savePressure('11876');
    expect(screen.getByText('The time cannot be in the future')).toBeOnTheScreen();
    expect(await app.listReadings()).toEqual([]);
  });

  it('asks for the glucose type instead of repeating the last one', async () => {
    await openForm('kind=glucose', { readings: [makeGlucose()] });
    await enterText('Blood glucose', '95');
    await press('Save reading');
    expect(screen.getByText('Choose when it was measured')).toBeOnTheScreen();
  });

  it('names the accepted range in the unit of the form', async () => {
    await openForm('kind=glucose', { settings: { glucoseUnit: 'mmol' } });
    await enterText('Blood glucose', '110');
    await press('Fasting');
    await press('Save reading');
    expect(screen.getByText('Blood glucose: Enter a value from 1.1 to 33.3')).toBeOnTheScreen();
  });

  it('stores a lipid that was typed before the unit changed', async () => {
    const app = await openForm('kind=lipid');
    await enterText('HDL cholesterol', '35');
    await press('mmol/L');
    expect(screen.getByLabelText('HDL cholesterol')).toHaveDisplayValue('0.91');
    await press('Save reading');
    expect(await app.listReadings()).toMatchObject([{ hdlMgdl: 35, status: 'low' }]);
  });
});

describe('the urgent notice', () => {
  it('follows the save of 190/125, and closes the form', async () => {
    const app = await openForm();
    await savePressure('190125');
    expect(await app.listReadings()).toHaveLength(1);
    expect(screen.getByText('This blood pressure is very high')).toBeOnTheScreen();
    await press('Got it');
    expect(app.getPathname()).toBe('/');
  });

  it('is not shown when a later reading exists', async () => {
    const readings = [makePressure({ id: 'earlier', takenAt: NOW - 2000 }), makePressure({ takenAt: NOW })];
    const app = await openForm('id=earlier', { readings });
    await savePressure('190125');
    expect(app.getPathname()).toBe('/');
  });
});

describe('members', () => {
  it('takes the arm and posture from the last reading of the chosen member', async () => {
    const readings = [
      makePressure({ arm: 'left' }),
      makePressure({ memberId: 'dad', arm: 'right', posture: 'lying' }),
    ];
    const app = await openForm('', { members: [ANA, DAD], readings });
    await chooseMember('Dad');
    await savePressure('13582');
    expect((await app.listReadings('dad'))[1]).toMatchObject({
      systolic: 135,
      arm: 'right',
      posture: 'lying',
    });
  });

  it.each([
    ['the profile', [], '174'],
    ['the latest reading', [makeBody({ memberId: 'dad', heightCm: 173 })], '173'],
  ])('takes the height from %s', async (_source, readings, expectedText) => {
    await openForm('kind=body&memberId=dad', { members: [ANA, DAD], readings });
    expect(screen.getByLabelText('Height')).toHaveDisplayValue(expectedText);
  });

  it('copies the height of the newest reading to the profile', async () => {
    const { storage } = await openForm('kind=body');
    await enterText('Height', '171');
    await enterText('Weight', '65');
    await press('Save reading');
    expect(await storage.members.list()).toMatchObject([{ heightCm: 171 }]);
  });

  it('keeps the profile height when an edit does not change the height', async () => {
    const readings = [makeBody({ id: 'edited', memberId: 'dad', heightCm: 173 })];
    const { storage } = await openForm('id=edited', { members: [DAD], readings });
    await enterText('Weight', '80');
    await press('Save reading');
    expect(await storage.members.list()).toMatchObject([{ heightCm: 174 }]);
  });

  it('shows a child the BMI and the reason why it has no status', async () => {
    await openForm('kind=body', { members: [makeMember({ birthDate: '2021-06-01', heightCm: 110 })] });
    await enterText('Weight', '18');
    expect(screen.getByText('14.9')).toBeOnTheScreen();
    expect(screen.getByText(/Adult ranges do not apply under age 18/)).toBeOnTheScreen();
    expect(screen.queryByText('Underweight')).toBeNull();
  });
});

describe('editing', () => {
  const reading = makeGlucose({ id: 'edited', glucoseMgdl: 100, utcOffsetMinutes: 480, source: 'photo' });

  it('moves a reading to another member and changes nothing else', async () => {
    const settings = { glucoseUnit: 'mmol' } as const;
    const app = await openForm('id=edited', { members: [ANA, DAD], readings: [reading], settings });
    await chooseMember('Dad');
    await press('Save reading');
    const expectedReading = { ...reading, memberId: 'dad', updatedAt: expect.any(Number) };
    expect(await app.storage.readings.find('edited')).toEqual(expectedReading);
  });

  it('shows the saved value when the reading is opened again', async () => {
    await openForm('id=edited', { readings: [reading] });
    await enterText('Blood glucose', '92');
    await press('Save reading');
    act(() => openReadingForm({ id: 'edited' }));
    expect(await screen.findByLabelText('Blood glucose')).toHaveDisplayValue('92');
  });

  it('deletes after a confirmation', async () => {
    const app = await openForm('id=edited', { readings: [reading] });
    await press('Delete reading');
    expect(await app.listReadings()).toHaveLength(1);
    await press('Delete');
    expect(await app.listReadings()).toEqual([]);
    expect(notificationAsync).toHaveBeenCalledWith('warning');
    expect(app.getPathname()).toBe('/');
  });

  it('says so when the reading does not exist', async () => {
    await openForm('id=deleted');
    expect(screen.getByText('This reading is gone')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('asks before it discards input, also that of another metric', async () => {
    await openForm();
    await enterText('Systolic', '12');
    await press('Glucose', 'radio');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not ask when only the metric and the member changed', async () => {
    const app = await openForm('', { members: [ANA, DAD] });
    await press('Body', 'radio');
    await chooseMember('Dad');
    await press('Close');
    expect(app.getPathname()).toBe('/');
  });

  it('keeps the input when a reminder opens a second form', async () => {
    await openForm();
    await enterText('Systolic', '12');
    act(() => openReadingForm({ kind: 'glucose' }));
    await screen.findByLabelText('Blood glucose');
    await press('Close');
    expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('12');
  });
});
