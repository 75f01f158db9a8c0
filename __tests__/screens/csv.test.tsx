import { screen } from '@testing-library/react-native';

import { makeGlucose, makeMember, makePressure } from '../support/builders';
import { makePickedFile, readImportFixture } from '../support/csvFiles';
import { enterText, press, renderApp } from '../support/renderApp';
import type { TestRecords } from '../support/testStorage';

const FAMILY = [makeMember(), makeMember({ id: 'dad', name: 'Dad', sortIndex: 1 })];
const PRESSURE_FILE = 'Date,Sys,Dia\n2026-03-25 07:05,131,84';

async function openFile(content: string | Uint8Array, records: TestRecords = {}) {
  const app = await renderApp({ url: '/import-csv', members: FAMILY, ...records });
  app.services.files.pickFile.mockResolvedValueOnce(makePickedFile(content));
  await press('Choose a file');
  return app;
}

describe('export', () => {
  const readings = [makePressure(), makeGlucose({ memberId: 'dad' })];

  it('shares every member by default', async () => {
    const { services } = await renderApp({ url: '/export-csv', members: FAMILY, readings });
    await press('Share the file');
    expect(services.files.shareFile).toHaveBeenCalledWith({
      name: 'Kinpulse-2027-01-11.csv',
      mimeType: 'text/csv',
      content: expect.stringMatching(/\nAna,.*\r\nDad,/),
    });
  });

  it('shares the chosen member', async () => {
    const { services } = await renderApp({ url: '/export-csv', members: FAMILY, readings });
    await press('Dad', 'radio');
    await press('Share the file');
    expect(services.files.shareFile.mock.calls[0][0].name).toBe('Kinpulse-Dad-2027-01-11.csv');
  });

  it('says when sharing fails', async () => {
    const { services } = await renderApp({ url: '/export-csv', members: FAMILY, readings });
    services.files.shareFile.mockRejectedValueOnce(new Error('Disk full'));
    await press('Share the file');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });

  it('has nothing to share without readings', async () => {
    await renderApp({ url: '/export-csv' });
    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('saves nothing before the user confirms', async () => {
    const { storage } = await openFile(PRESSURE_FILE);
    expect(screen.getByText('131/84 mmHg')).toBeOnTheScreen();
    expect(await storage.readings.listAll('ana')).toEqual([]);
  });

  it('shows the imported readings in the History of the chosen member', async () => {
    const { getPathname, runtime } = await openFile(PRESSURE_FILE);
    await press('Change');
    await press(/Dad/, 'radio');
    await press('Import 1 reading');
    await press('Open History');
    expect(getPathname()).toBe('/history');
    expect(runtime.settingsStore.getState().selectedMemberId).toBe('dad');
    expect(screen.getByText('131/84')).toBeOnTheScreen();
  });

  it('lists a skipped row with its reason', async () => {
    await openFile(readImportFixture('blood-pressure-monitor-fl-v1.5.8.csv'));
    expect(screen.getByText('Diastolic is missing')).toBeOnTheScreen();
    expect(screen.getByText('Row 4: 1772484000000 · 122')).toBeOnTheScreen();
  });

  it('cannot import while the date order is open', async () => {
    await openFile('Date,BP\n03/02/2026 07:05,131/84');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('uses the chosen date order and unit', async () => {
    const { storage } = await openFile('Date,Glucose\n03/02/2026 07:05,25');
    await press('2 Mar 2026');
    await press('mmol/L');
    await press('Import 1 reading');
    expect(await storage.readings.listAll('ana')).toMatchObject([
      { takenAt: Date.parse('2026-03-02T07:05Z'), glucoseMgdl: 450, source: 'manual' },
    ]);
  });

  it('asks for a missing height and saves it to the member', async () => {
    const { storage } = await openFile('Date,Weight (kg)\n2026-03-25,65');
    await enterText('Height (cm)', '170');
    await press('Use this height');
    await press('Import 1 reading');
    expect(await storage.readings.listAll('ana')).toMatchObject([{ bmi: 22.5 }]);
    expect(await storage.members.list()).toMatchObject([{ heightCm: 170 }, { heightCm: null }]);
  });

  it('lets the user correct the height', async () => {
    await openFile('Date,Weight (kg)\n2026-03-25,65');
    for (const height of ['107', '170']) {
      await enterText('Height (cm)', height);
      await press('Use this height');
    }
    expect(screen.getByText('22.5 BMI')).toBeOnTheScreen();
  });

  it('refuses a height outside its range', async () => {
    await openFile('Date,Weight (kg)\n2026-03-25,65');
    await enterText('Height (cm)', '1.7');
    await press('Use this height');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 40 to 250');
  });

  it('reads a column that the user assigns', async () => {
    await openFile('Datum,Sys,Dia\n2026-03-25 07:05,131,84');
    await press(/^Datum/);
    await press('Date', 'radio');
    expect(screen.getByRole('button', { name: 'Import 1 reading' })).toBeEnabled();
  });

  it('gives the rows of an unknown name to the member that the user assigns', async () => {
    const { storage } = await openFile('Member,Date,BP\nPapa,2026-03-25,131/84');
    await press(/^Papa/);
    await press('Dad', 'radio');
    await press('Import 1 reading');
    expect(await storage.readings.listAll('dad')).toHaveLength(1);
  });

  it('says when every reading is already stored', async () => {
    const reading = makePressure({
      takenAt: Date.parse('2026-03-25T07:05Z'),
      systolic: 131,
      diastolic: 84,
      pulse: null,
    });
    await openFile(PRESSURE_FILE, { readings: [reading] });
    expect(screen.getByText(/^Nothing new/)).toBeOnTheScreen();
  });

  it('renders one page of a large file', async () => {
    await openFile(`Date,BP${'\n2026-03-25,131/84'.repeat(3000)}`);
    await press('Next page of Readings');
    expect(screen.getByText('6–10 of 3,000')).toBeOnTheScreen();
    expect(screen.getAllByText('131/84 mmHg')).toHaveLength(5);
  });

  it('says how to save a file as UTF-8', async () => {
    await openFile(Buffer.from(`\ufeff${PRESSURE_FILE}`, 'utf16le'));
    expect(screen.getByText(/Save As and pick “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('keeps the preview when the user cancels choosing another file', async () => {
    await openFile(PRESSURE_FILE);
    await press('Choose another file');
    expect(screen.getByText('131/84 mmHg')).toBeOnTheScreen();
  });

  it('imports on a second try after a failed save', async () => {
    const { storage } = await openFile(PRESSURE_FILE);
    jest.spyOn(storage, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
    await press('Import 1 reading');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    await press('Import 1 reading');
    expect(screen.getByText('1 reading imported')).toBeOnTheScreen();
  });
});
