import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure, NOW } from '../support/builders';
import { flushUpdates, press, renderApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('Home', () => {
  it.each([
    ['118/76', 'Ideal', makePressure()],
    ['6.1', 'Elevated', makeGlucose({ glucoseMgdl: 110 })],
    ['22.5', 'Normal', makeBody()],
  ])('shows the latest value %s as %s', async (value, status, reading) => {
    await renderApp({ readings: [reading], settings: { glucoseUnit: 'mmol' } });
    expect(screen.getByRole('button', { name: value })).toHaveTextContent(status, { exact: false });
  });

  it('names the one lipid value that is out of range', async () => {
    await renderApp({ readings: [makeLipids({ ldlMgdl: 120 })] });
    expect(screen.getByText('LDL above')).toBeOnTheScreen();
  });

  it('shows a streak of 3 after readings on the last three days', async () => {
    await renderApp({
      readings: [0, 1, 2].map((dayCount) => makePressure({ takenAt: NOW - dayCount * DAY_MS })),
    });
    expect(screen.getByText('3-day streak')).toBeOnTheScreen();
  });

  it("gives a child's BMI a reason instead of a status", async () => {
    await renderApp({
      members: [makeMember({ birthDate: '2021-06-01' })],
      readings: [makeBody({ heightCm: 110, weightKg: 18 })],
    });
    expect(screen.getByRole('button', { name: '14.9' })).toHaveTextContent(
      /Adult ranges do not apply under 18$/,
    );
  });

  it("resets today's count at midnight", async () => {
    await renderApp({ readings: [makePressure()], now: Date.parse('2027-01-11T23:59:30Z') });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(await screen.findByText('0 readings today')).toBeOnTheScreen();
  });

  it("resets today's count on return to the foreground on a later day", async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await renderApp({ readings: [makePressure()] });
    jest.setSystemTime(NOW + DAY_MS);
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await flushUpdates();
    expect(screen.getByText('0 readings today')).toBeOnTheScreen();
  });

  it('offers a retry when the summary does not load', async () => {
    const { storage, runtime } = await renderApp({ readings: [makePressure()] });
    jest.spyOn(storage.activity, 'countByDay').mockRejectedValueOnce(new Error('I/O error'));
    await act(() => runtime.refreshQueries());
    await press('Try again');
    expect(screen.getByText('118/76')).toBeOnTheScreen();
  });
});

describe('urgent notice on Home', () => {
  const urgentReading = makePressure({ systolic: 190, diastolic: 125 });

  it('appears for the latest reading', async () => {
    await renderApp({ readings: [urgentReading] });
    expect(screen.getByText('This blood pressure is very high')).toBeOnTheScreen();
  });

  it('disappears when it is dismissed', async () => {
    await renderApp({ readings: [urgentReading] });
    await press('Got it');
    expect(screen.queryByText('This blood pressure is very high')).toBeNull();
  });

  it('does not appear when a later reading is fine', async () => {
    await renderApp({ readings: [urgentReading, makePressure({ takenAt: NOW })] });
    expect(screen.queryByText('This blood pressure is very high')).toBeNull();
  });
});

describe('History', () => {
  it('offers to add a reading when it is empty', async () => {
    const { getPathname } = await renderApp({ url: '/history' });
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
    await press('Add a reading');
    expect(getPathname()).toBe('/reading');
  });

  it('groups readings by day, newest first', async () => {
    const readings = [2, 0, 1].map((dayCount) => makePressure({ takenAt: NOW - dayCount * DAY_MS }));
    await renderApp({ url: '/history', readings });
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Sat 9 January']);
  });

  it('filters by metric', async () => {
    await renderApp({ url: '/history', readings: [makePressure(), makeGlucose()] });
    await press('Glucose');
    expect(screen.getByText('95')).toBeOnTheScreen();
    expect(screen.queryByText('118/76')).toBeNull();
  });

  it('names the filter when no reading matches it', async () => {
    await renderApp({ url: '/history', readings: [makePressure()] });
    await press('Lipids');
    expect(screen.getByText(/Ana has none under “Lipids”/)).toBeOnTheScreen();
  });

  it('shows every metric again on All', async () => {
    await renderApp({ url: '/history?kind=lipid', readings: [makePressure()] });
    await press('All');
    expect(screen.getByText('118/76')).toBeOnTheScreen();
  });

  it('keeps the filter during a visit to another tab', async () => {
    await renderApp({ url: '/history', readings: [makePressure()] });
    await press('Lipids');
    await press('Settings', 'tab');
    await press('History', 'tab');
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('opens a row for editing', async () => {
    await renderApp({ url: '/history', readings: [makePressure()] });
    await press('118/76');
    expect(screen.getByLabelText('Systolic')).toHaveDisplayValue('118');
  });

  it('mounts only the first rows of a long history', async () => {
    await renderApp({ url: '/history', readings: Array.from({ length: 500 }, () => makePressure()) });
    expect(screen.getAllByText('118/76').length).toBeLessThan(50);
  });

  it('loads the next page at the end of the list', async () => {
    const todaysReadings = Array.from({ length: 50 }, () => makePressure());
    await renderApp({
      url: '/history',
      readings: [...todaysReadings, makePressure({ systolic: 155, takenAt: NOW - DAY_MS })],
    });
    const scrollEvent = {
      contentOffset: { x: 0, y: 2500 },
      contentSize: { width: 390, height: 3400 },
      layoutMeasurement: { width: 390, height: 844 },
    };
    fireEvent.scroll(screen.getByRole('heading', { name: 'History' }), { nativeEvent: scrollEvent });
    expect(await screen.findByText('155/76')).toBeOnTheScreen();
  });
});
