import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { LineChart } from 'react-native-gifted-charts';
import { captureRef } from 'react-native-view-shot';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure } from '../support/builders';
import { confirmPicker, flushUpdates, press, renderApp } from '../support/renderApp';
import { makeExamplePressures, takenAt } from '../support/trends';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-gifted-charts', () => ({
  LineChart: jest.fn(jest.requireActual('react-native-gifted-charts').LineChart),
}));

function renderTrends(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/trends', readings: makeExamplePressures(), ...options });
}

async function measureChart() {
  fireEvent(screen.getByRole('img', { name: /^Chart/ }), 'layout', {
    nativeEvent: { layout: { width: 330 } },
  });
  await flushUpdates();
}

describe('the screen', () => {
  it('shows the average, maximum and minimum', async () => {
    await renderTrends();
    expect(screen.getByLabelText('Average: 130/83 mmHg, 71 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum: 140/90 mmHg, 80 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum: 120/78 mmHg, 60 bpm')).toBeOnTheScreen();
  });

  it('gives the chart a spoken summary', async () => {
    await renderTrends();
    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart of 5 readings, 13 Dec 2026 – 11 Jan 2027. ' +
        'Blood pressure (mmHg): average 130/83, maximum 140/90, minimum 120/78. ' +
        'Pulse (bpm): average 71, maximum 80, minimum 60.',
    );
  });

  it('commits the statistics of a range before it renders the lines', async () => {
    const olderReading = makePressure({ systolic: 160, diastolic: 95, ...takenAt('2026-12-20T07:00') });
    await renderTrends({ readings: [olderReading, ...makeExamplePressures()] });
    await measureChart();
    let committedAverage: unknown;
    jest.mocked(LineChart).mockImplementationOnce(() => {
      committedAverage = screen.getByLabelText(/^Average: /).props['aria-label'];
      return <></>;
    });

    await press('7 days', 'radio');

    expect(committedAverage).toBe('Average: 130/83 mmHg, 71 bpm');
  });

  it('shows the advice for the latest reading', async () => {
    await renderTrends();
    expect(screen.getByText('Latest reading: High-normal')).toBeOnTheScreen();
    expect(screen.getByText(/^Less salt and a daily walk/)).toBeOnTheScreen();
  });

  it('shows a child no advice, level or reference, and says why', async () => {
    await renderTrends({ members: [makeMember({ birthDate: '2021-06-01' })] });
    expect(screen.queryByText(/Latest reading|Readings by level|Ideal: below/)).toBeNull();
    expect(screen.getByText(/^Adult ranges do not apply under age 13/)).toBeOnTheScreen();
  });

  it('follows the kind parameter after another metric was chosen', async () => {
    await renderTrends({ url: '/trends?kind=body', readings: [makeBody(), makeGlucose()] });
    await press('Glucose');
    act(() => router.navigate('/trends?kind=body'));
    await flushUpdates();
    expect(screen.getByLabelText('Average: 65.0 kg')).toBeOnTheScreen();
  });

  it('keeps the metric after a visit to another tab', async () => {
    await renderTrends({ readings: [makeGlucose()] });
    await press('Glucose');
    await press('Settings', 'tab');
    await press('Trends', 'tab');
    expect(screen.getByLabelText('Average: 95 mg/dL')).toBeOnTheScreen();
  });

  it('filters glucose by type', async () => {
    const readings = [makeGlucose(), makeGlucose({ glucoseType: 'bedtime', glucoseMgdl: 121 })];
    await renderTrends({ url: '/trends?kind=glucose', readings });
    await press('Bedtime');
    expect(screen.getByLabelText('Average: 121 mg/dL')).toBeOnTheScreen();
  });

  it('narrows the statistics to a custom range', async () => {
    await renderTrends();
    await press('Custom', 'radio');
    await press(/^From: /);
    await confirmPicker(new Date(2027, 0, 10));
    expect(screen.getByLabelText('Maximum: 135/85 mmHg, 74 bpm')).toBeOnTheScreen();
  });

  it.each([
    ['before the first day', /^To: /, new Date(2026, 10, 1), 'To: 13 Dec 2026'],
    ['more than five years back', /^From: /, new Date(2010, 0, 1), 'From: 11 Jan 2022'],
  ])('does not accept a date %s', async (_title, pickerName, date, expectedName) => {
    await renderTrends();
    await press('Custom', 'radio');
    await press(pickerName);
    await confirmPicker(date);
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('shows older readings with one tap when the range is empty', async () => {
    await renderTrends({ url: '/trends?kind=lipid', readings: [makeLipids(takenAt('2026-03-02T09:00'))] });
    await press('Show all readings');
    expect(screen.getByLabelText('HDL (mg/dL): average 55, maximum 55, minimum 55')).toBeOnTheScreen();
  });

  it('offers the form when there is no reading', async () => {
    const app = await renderTrends({ readings: [] });
    await press('Add a reading');
    expect(app.getPathname()).toBe('/reading');
  });

  it('shows a reading that was saved while it was open', async () => {
    const { storage, runtime } = await renderTrends({ readings: [] });
    await storage.readings.save([makePressure()]);
    await act(runtime.refreshQueries);
    await flushUpdates();
    expect(screen.getByLabelText('Average: 118/76 mmHg, 70 bpm')).toBeOnTheScreen();
  });
});

describe('the export sheet', () => {
  async function openExportSheet() {
    const { services } = await renderTrends({
      readings: [...makeExamplePressures(), makeGlucose({ note: 'After tea' })],
    });
    await press('Export');
    return services;
  }

  it('shares a PDF of the metric under a descriptive name', async () => {
    const { print, files } = await openExportSheet();
    await press('Share PDF');
    expect(print.printToFile.mock.lastCall?.[0]).not.toContain('Glucose');
    expect(files.shareTemporaryFile).toHaveBeenCalledWith({
      uri: 'file:///cache/Print/report.pdf',
      name: 'Ana_Blood-pressure_2026-12-13_2027-01-11.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('puts all metrics in the PDF on request', async () => {
    const { print } = await openExportSheet();
    await press('All metrics');
    await press('Share PDF');
    expect(print.printToFile.mock.lastCall?.[0]).toMatch(
      /Blood pressure: every reading.*Glucose logbook.*After tea/s,
    );
  });

  it('leaves notes out of the PDF on request', async () => {
    const { print } = await openExportSheet();
    await press('All metrics');
    await press('Include notes', 'switch');
    await press('Share PDF');
    expect(print.printToFile.mock.lastCall?.[0]).not.toContain('After tea');
  });

  it('shares the previewed image as a PNG', async () => {
    jest.mocked(captureRef).mockResolvedValue('iVBORw==');
    const { files } = await openExportSheet();
    await press('Image', 'radio');
    await press('Share image');
    expect(files.shareFile).toHaveBeenCalledWith({
      name: 'Ana_Blood-pressure_2026-12-13_2027-01-11.png',
      mimeType: 'image/png',
      content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
    });
  });

  it('shares the text summary', async () => {
    const { files } = await openExportSheet();
    await press('Text summary', 'radio');
    await press('Share text');
    expect(files.shareText).toHaveBeenCalledWith(expect.stringContaining('average 130/83'));
  });

  it('shows progress and accepts no second tap while it prints', async () => {
    const { print } = await openExportSheet();
    print.printToFile.mockReturnValue(new Promise(() => undefined));
    await press('Share PDF');
    expect(screen.getByRole('button', { name: 'Preparing…' })).toBeDisabled();
  });

  it('reports a failure, and shares on the next tap', async () => {
    const { print, files } = await openExportSheet();
    print.printToFile.mockRejectedValueOnce(new Error('No space left on device'));
    await press('Share PDF');
    expect(screen.getByText('That could not be shared')).toBeOnTheScreen();
    await press('Share PDF');
    expect(files.shareTemporaryFile).toHaveBeenCalledTimes(1);
  });

  it('names the limit when a PDF would be too large', async () => {
    await renderTrends({ readings: Array.from({ length: 5001 }, () => makePressure()) });
    await press('Export');
    await press('Share PDF');
    expect(screen.getByText(/up to 5,000 readings, and this one would have 5,001/)).toBeOnTheScreen();
  });
});
