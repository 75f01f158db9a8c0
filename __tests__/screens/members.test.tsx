import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createRuntime } from '@/context/runtime';

import { makeGlucose, makeMember, makeMembers, makePressure } from '../support/builders';
import { confirmPicker, enterText, flushUpdates, press, renderApp, startApp } from '../support/renderApp';

const ana = makeMember();
const dad = makeMember({ id: 'dad', name: 'Dad', sortIndex: 1 });

async function openFirstMemberForm() {
  const app = await renderApp({ members: [] });
  await press('I understand, get started');
  return app;
}

describe('first run', () => {
  it('starts with the disclaimer', async () => {
    await renderApp({ members: [] });
    expect(screen.getByText(/for adults who are not pregnant/)).toBeOnTheScreen();
  });

  it('leads to Home with no records and no streak', async () => {
    await openFirstMemberForm();
    await enterText('Name', 'Ana');
    await press('Save member');
    expect(screen.getByRole('radio', { name: 'Ana' })).toBeChecked();
    expect(screen.getByText('0 readings today')).toBeOnTheScreen();
    expect(screen.getByText('0-day streak')).toBeOnTheScreen();
  });

  it('stores every field of the member', async () => {
    const { storage } = await openFirstMemberForm();
    await enterText('Name', ' 王奶奶 ');
    await press('Flower', 'radio');
    await press('Birth date: Choose');
    await confirmPicker(new Date(1948, 1, 29));
    await press('Female');
    await enterText('Height (cm)', '158,5');
    await press('Save member');
    expect(await storage.members.list()).toMatchObject([
      { name: '王奶奶', avatar: 'flower', birthDate: '1948-02-29', sex: 'f', heightCm: 158.5 },
    ]);
  });

  it.each([
    ['Name', '  ', 'Please fill this in'],
    ['Name', 'x'.repeat(31), 'Use at most 30 characters'],
    ['Height (cm)', '17', 'Enter a value from 40 to 250'],
  ])('rejects the %s %j', async (label, text, expectedMessage) => {
    await openFirstMemberForm();
    await enterText(label, text);
    await press('Save member');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stores one member after a double tap on Save', async () => {
    const { storage } = await openFirstMemberForm();
    await enterText('Name', 'Ana');
    const saveButton = screen.getByRole('button', { name: 'Save member' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await storage.members.list()).toHaveLength(1);
  });
});

describe('switching', () => {
  it("shows another member's records after one tap on Home", async () => {
    await renderApp({ members: [ana, dad], readings: [makePressure({ memberId: 'dad', systolic: 141 })] });
    await press('Dad', 'radio');
    expect(screen.getByText('141/76')).toBeOnTheScreen();
  });

  it('offers Add in the sheet with nine members', async () => {
    await renderApp({ members: makeMembers(9), url: '/history' });
    await press('Member 0');
    expect(screen.getByRole('button', { name: 'Add member' })).toBeOnTheScreen();
  });

  it('hides Add in the sheet with ten members', async () => {
    await renderApp({ members: makeMembers(10), url: '/history' });
    await press('Member 0');
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();
  });

  it('restores the selected member on a cold start', async () => {
    const { services, unmount } = await renderApp({ members: [ana, dad] });
    await press('Dad', 'radio');
    unmount();
    await startApp(createRuntime(services));
    expect(screen.getByRole('radio', { name: 'Dad' })).toBeChecked();
  });
});

describe('adding and editing', () => {
  it('selects a new member', async () => {
    await renderApp();
    await press('Add member');
    await enterText('Name', 'Mum');
    await press('Save member');
    expect(screen.getByRole('radio', { name: 'Mum' })).toBeChecked();
  });

  it('writes no name to AsyncStorage', async () => {
    await renderApp({ url: '/member-form' });
    await enterText('Name', 'Wolfeschlegel');
    await press('Save member');
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).toContain('selectedMemberId');
    expect(JSON.stringify(entries)).not.toContain('Wolfeschlegel');
  });

  it('stores a gallery photo in the database and deletes the picked copy', async () => {
    const { services, storage } = await renderApp({ url: '/member-form?id=ana' });
    services.images.pickImage.mockResolvedValue({ uri: 'file:///cache/picked.jpg', width: 900, height: 600 });
    await press('Choose a photo');
    await press('Save member');
    expect(await storage.members.list()).toMatchObject([{ photoBase64: '/9j/' }]);
    expect(services.images.deleteImage).toHaveBeenCalledWith('file:///cache/picked.jpg');
  });

  it('keeps the form filled when the save fails', async () => {
    const { storage } = await renderApp({ url: '/member-form' });
    jest.spyOn(storage.members, 'save').mockRejectedValue(new Error('Disk full'));
    await enterText('Name', 'Mum');
    await press('Save member');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mum');
  });

  it('asks before it discards typed input', async () => {
    await renderApp({ url: '/member-form' });
    await enterText('Name', 'Mum');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('profile', () => {
  async function deleteAna() {
    await press('Delete member');
    await enterText('Type the name to confirm', 'ana');
    await press('Delete');
  }

  it('counts the readings of each metric', async () => {
    await renderApp({ url: '/member?id=ana', readings: [makePressure(), makePressure(), makeGlucose()] });
    expect(screen.getByRole('button', { name: 'Blood pressure' })).toHaveTextContent(/2 readings/);
  });

  it("opens that member's history", async () => {
    await renderApp({ url: '/member?id=dad', members: [ana, dad] });
    await press('Full history');
    expect(screen.getByText(/Dad’s readings will appear here/)).toBeOnTheScreen();
  });

  it('opens the full history without an earlier filter', async () => {
    await renderApp({ url: '/history', readings: [makePressure()] });
    await press('Lipids');
    await press('Settings', 'tab');
    await press('Members');
    await press('Ana');
    await press('Full history');
    expect(screen.getByText('118/76')).toBeOnTheScreen();
  });

  it('disables Delete until the name is typed', async () => {
    await renderApp({ url: '/member?id=ana' });
    await press('Delete member');
    await enterText('Type the name to confirm', 'An');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('selects a remaining member after a deletion', async () => {
    await renderApp({ url: '/member?id=ana', members: [ana, dad], settings: { selectedMemberId: 'ana' } });
    await deleteAna();
    expect(screen.getByRole('radio', { name: 'Dad' })).toBeChecked();
  });

  it('returns to first run after the last member is deleted', async () => {
    await renderApp({ url: '/member?id=ana' });
    await deleteAna();
    expect(screen.getByRole('button', { name: 'I understand, get started' })).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  async function startWithoutKey() {
    const { services, unmount } = await renderApp();
    const { keyHex } = services.keyStore;
    unmount();
    services.keyStore.keyHex = null;
    await startApp(createRuntime(services));
    return { services, keyHex };
  }

  it('replaces the log when the key is missing', async () => {
    await startWithoutKey();
    expect(screen.getByText(/The key that unlocks them is missing/)).toBeOnTheScreen();
  });

  it('opens the log when a retry finds the key', async () => {
    const { services, keyHex } = await startWithoutKey();
    services.keyStore.keyHex = keyHex;
    await press('Try again');
    expect(screen.getByRole('radio', { name: 'Ana' })).toBeOnTheScreen();
  });
});
