import { act, screen } from '@testing-library/react-native';

import { createRuntime } from '@/context/runtime';
import { type BackupKey, createKeyParameters, deriveBackupKey } from '@/storage/backup/backupKey';
import { parseContainer } from '@/storage/backup/container';

import { createBackupFile, listRecords, makePickedFile, openBackupFile, random } from '../support/backups';
import { makeMember, makeMembers, makePressure, NOW } from '../support/builders';
import { enterText, flushUpdates, press, renderApp, startApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import { openTestStorage } from '../support/testStorage';

const PASSPHRASE = 'green tea cup';
const dad = makeMember({ id: 'dad', name: 'Dad' });
const dadReadings = [makePressure({ memberId: 'dad' }), makePressure({ memberId: 'dad' })];

let key: BackupKey;
let backupFile: Uint8Array;
beforeAll(async () => {
  key = await deriveBackupKey(PASSPHRASE, { ...createKeyParameters(random), log2N: 14 });
  const storage = await openTestStorage({ members: [dad], readings: dadReadings });
  backupFile = await createBackupFile(storage, key, { accent: 'teal' });
});

async function enterNewPassphrase(passphrase = PASSPHRASE, confirmation = passphrase) {
  await enterText('Passphrase', passphrase);
  await enterText('Passphrase again', confirmation);
}

async function chooseFile(
  services: ReturnType<typeof createTestServices>,
  file = makePickedFile(backupFile),
) {
  services.files.pickFile.mockResolvedValue(file);
  await press('Choose backup file');
}

async function openBackup(services: ReturnType<typeof createTestServices>, passphrase = PASSPHRASE) {
  await chooseFile(services);
  await enterText('Passphrase', passphrase);
  await press('Open backup');
}

describe('backup', () => {
  it.each([
    ['short', 'short', 'Use at least 8 characters'],
    [PASSPHRASE, 'green tea cap', 'The two passphrases are not the same'],
  ])('refuses %j confirmed as %j', async (passphrase, confirmation, message) => {
    const { services } = await renderApp({ url: '/backup' });
    await enterNewPassphrase(passphrase, confirmation);
    await press('Create backup');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.files.shareFile).not.toHaveBeenCalled();
  });

  it('shares a file that the passphrase opens, and records the time', async () => {
    const readings = [makePressure()];
    const { services, runtime } = await renderApp({ url: '/backup', readings });
    await enterNewPassphrase();
    await press('Create backup');

    const { name, content } = services.files.shareFile.mock.lastCall[0];
    const opening = deriveBackupKey(PASSPHRASE, parseContainer(content).keyParameters).then((fileKey) =>
      openBackupFile(content, fileKey),
    );
    await flushUpdates();
    const document = await opening;
    expect(name).toBe('backup-2027-01-11.kinpulse');
    expect(document.readings).toEqual(readings);
    expect(runtime.settingsStore.getState().lastBackupAt).toBe(document.exportedAt);
  });

  it('shares nothing after Cancel, and keeps the passphrase', async () => {
    const { services, storage } = await renderApp({ url: '/backup' });
    await enterNewPassphrase();
    // An open transaction keeps the backup waiting.
    void storage.runTransaction(() => new Promise((resolve) => setTimeout(resolve, 2000)));
    await press('Create backup');
    await press('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(services.files.shareFile).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });

  it('does not record a backup that could not be shared', async () => {
    const { services, runtime } = await renderApp({ url: '/backup' });
    services.files.shareFile.mockRejectedValue(new Error('No space left on device'));
    await enterNewPassphrase();
    await press('Create backup');
    expect(screen.getByText(/no copy has been kept yet/)).toBeOnTheScreen();
    expect(runtime.settingsStore.getState().lastBackupAt).toBeNull();
  });
});

describe('a refused file', () => {
  it.each([
    ['This is not a Kinpulse backup', () => makePickedFile(Uint8Array.of(1, 2, 3))],
    ['This backup is damaged', () => makePickedFile(backupFile.subarray(0, 100))],
    ['This file is too large', () => makePickedFile(backupFile, 100_000_001)],
    [
      'This backup needs a newer Kinpulse',
      () => makePickedFile(backupFile.map((byte, offset) => (offset === 8 ? 2 : byte))),
    ],
  ])('says: %s', async (title, makeFile) => {
    const { services } = await renderApp({ url: '/restore' });
    await chooseFile(services, makeFile());
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('says that the passphrase is wrong, and changes nothing', async () => {
    const { services, storage } = await renderApp({ url: '/restore' });
    await openBackup(services, 'black tea cup');
    expect(screen.getByText(/The passphrase is wrong/)).toBeOnTheScreen();
    expect(await storage.members.list()).toEqual([makeMember()]);
  });
});

describe('restore with members on the phone', () => {
  it('merges, reports the counts and keeps the settings', async () => {
    const { services, storage, runtime } = await renderApp({ url: '/restore' });
    await openBackup(services);
    await press('Merge with this phone');
    expect(screen.getByText('The backup was merged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Readings: 2')).toBeOnTheScreen();
    expect(await storage.members.list()).toMatchObject([{ name: 'Ana' }, { name: 'Dad' }]);
    expect(runtime.settingsStore.getState().accent).toBe('green');
  });

  it('replaces the records and the settings only after confirmation', async () => {
    const { services, storage, runtime } = await renderApp({ url: '/restore' });
    await openBackup(services);
    await press(/^Replace/, 'radio');
    await press('Replace everything');
    expect(await storage.members.list()).toEqual([makeMember()]);
    await press('Delete and replace');
    expect(await storage.members.list()).toEqual([dad]);
    expect(runtime.settingsStore.getState()).toMatchObject({ accent: 'teal', lastBackupAt: NOW });
  });

  it('says so when a merge would exceed ten members', async () => {
    const { services } = await renderApp({ url: '/restore', members: makeMembers(10) });
    await openBackup(services);
    await press('Merge with this phone');
    expect(screen.getByText('Too many members to merge')).toBeOnTheScreen();
  });

  it('keeps the settings when a replacement cannot be written', async () => {
    const { services, storage, runtime } = await renderApp({ url: '/restore' });
    await openBackup(services);
    jest.spyOn(storage, 'runTransaction').mockRejectedValue(new Error('database or disk is full'));
    await press(/^Replace/, 'radio');
    await press('Replace everything');
    await press('Delete and replace');
    expect(screen.getByText('The backup was not restored')).toBeOnTheScreen();
    expect(runtime.settingsStore.getState().accent).toBe('green');
  });
});

it('restores on first run without a question, and opens Home', async () => {
  const { services, runtime, getPathname } = await renderApp({ url: '/restore', members: [] });
  await openBackup(services);
  await press('Restore this backup');
  await press('Done');
  expect(getPathname()).toBe('/');
  expect(screen.getByRole('radio', { name: 'Dad' })).toBeChecked();
  expect(runtime.settingsStore.getState().accent).toBe('teal');
});

describe('restore when the database does not open', () => {
  async function startWithoutKey() {
    jest.useFakeTimers({ now: NOW });
    const services = createTestServices();
    await createRuntime(services).getStorage();
    services.keyStore.keyHex = null;
    const archive = jest.spyOn(services.database, 'archive');
    const runtime = createRuntime(services);
    await startApp(runtime, '/restore');
    await openBackup(services);
    await press('Restore this backup');
    return { services, runtime, archive };
  }

  it('archives the database only after confirmation', async () => {
    const { runtime, archive } = await startWithoutKey();
    expect(archive).not.toHaveBeenCalled();
    await press('Restore');
    expect(archive).toHaveBeenCalledTimes(1);
    expect(await listRecords(await runtime.getStorage())).toMatchObject({ readings: dadReadings });
  });

  it('leaves the database in place while the keychain cannot be read', async () => {
    const { services, archive } = await startWithoutKey();
    jest.spyOn(services.keyStore, 'getKey').mockRejectedValue(new Error('errSecInteractionNotAllowed'));
    await press('Restore');
    expect(archive).not.toHaveBeenCalled();
    expect(screen.getByText('The backup was not restored')).toBeOnTheScreen();
  });
});
