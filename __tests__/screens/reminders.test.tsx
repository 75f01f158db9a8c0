import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { makeMember, makeReminder, NOW } from '../support/builders';
import { confirmPicker, enterText, flushUpdates, press, renderApp } from '../support/renderApp';

const url = '/reminders';

describe('the form', () => {
  it('check 9: fires a weekly reminder for Monday 08:00 at the set time', async () => {
    const { services } = await renderApp({ url, now: Date.parse('2027-01-10T23:00Z') });
    await press(/^Insulin/);
    await press('Weekly');
    await press('Monday', 'radio');
    await press(/^Time/);
    await confirmPicker(new Date('2021-01-13T08:00'));
    await press('Save reminder');
    await act(() => jest.advanceTimersByTimeAsync(10 * 3_600_000));
    expect(services.notifications.deliveries).toEqual([
      { title: 'Take insulin', deliveredAt: Date.parse('2027-01-11T08:00Z') },
    ]);
  });

  it('stores every field', async () => {
    const { storage } = await renderApp({
      url,
      members: [makeMember(), makeMember({ id: 'dad', name: 'Dad', sortIndex: 1 })],
    });
    await press('Add reminder');
    fireEvent.press(screen.getAllByRole('button', { name: /^Something else/ }).at(-1)!);
    await flushUpdates();
    await enterText('Title', ' Refill ');
    await press('Dad');
    await press(/^Starts/);
    await confirmPicker(new Date('2027-02-01T12:00'));
    await press('Monthly');
    await press('31st', 'radio');
    await press('Bell');
    await press('Save reminder');
    expect(await storage.reminders.list()).toMatchObject([
      {
        template: 'custom',
        title: 'Refill',
        memberId: 'dad',
        startDate: '2027-02-01',
        repeat: 'monthly',
        monthDay: 31,
        sound: 'bell',
        enabled: true,
      },
    ]);
  });

  it('states the next firing in words', async () => {
    await renderApp({ url: '/reminder?template=medication' });
    await press('Weekly');
    await press('Friday', 'radio');
    expect(screen.getByText('Fri 15 January at 08:00')).toBeOnTheScreen();
  });

  it('refuses a one-time reminder in the past', async () => {
    const { storage } = await renderApp({ url: '/reminder?template=medication' });
    await press('Once');
    await press('Save reminder');
    expect(screen.getByText(/This time has passed/)).toBeOnTheScreen();
    expect(await storage.reminders.list()).toEqual([]);
  });

  it('clears that error when a later time is chosen', async () => {
    await renderApp({ url: '/reminder?template=medication' });
    await press('Once');
    await press('Save reminder');
    await press(/^Time/);
    await confirmPicker(new Date('2021-01-13T18:00'));
    expect(screen.queryByText(/This time has passed/)).toBeNull();
  });

  it('refuses custom days without a day', async () => {
    await renderApp({ url: '/reminder?template=medication' });
    await press('Certain days');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
    await press('Save reminder');
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  it('stores one reminder on a double press', async () => {
    const { storage } = await renderApp({ url: '/reminder?template=medication' });
    const button = screen.getByRole('button', { name: 'Save reminder' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(await storage.reminders.list()).toHaveLength(1);
  });

  it('stays filled when the save fails', async () => {
    const { storage } = await renderApp({ url: '/reminder?template=custom' });
    jest.spyOn(storage.reminders, 'save').mockRejectedValue(new Error('disk full'));
    await enterText('Title', 'Refill');
    await press('Save reminder');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Refill')).toBeOnTheScreen();
  });

  it('offers vibration only on Android', async () => {
    await renderApp({ url: '/reminder?template=medication' });
    expect(screen.queryAllByRole('switch', { name: 'Vibrate' })).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('plays the chosen sound in a test notification', async () => {
    const { services } = await renderApp({ url: '/reminder?template=medication' });
    await press('Marimba');
    await press(/^Try it now/);
    expect(services.notifications.displayed).toMatchObject([{ title: 'Test reminder', sound: 'marimba' }]);
  });
});

describe('the list', () => {
  const reminders = [makeReminder()];

  it('shows the next reminder', async () => {
    await renderApp({ url, reminders: [makeReminder({ time: '09:18' })] });
    expect(screen.getByRole('button', { name: /^Next · in 18 minutes/ })).toHaveTextContent(
      /Morning tablets.*Ana · Today 09:18/,
    );
  });

  it('shows an edit', async () => {
    await renderApp({ url, reminders });
    await press(/^08:00, Morning tablets/);
    await enterText('Title', 'Blue tablets');
    await press('Save reminder');
    expect(screen.getAllByRole('switch')).toEqual([screen.getByRole('switch', { name: /^Blue tablets/ })]);
  });

  it('cancels the trigger of a reminder that is turned off', async () => {
    const { services } = await renderApp({ url, reminders });
    await press(/^Morning tablets/, 'switch');
    expect(await services.notifications.listPending()).toEqual([]);
  });

  it('deletes a reminder and its trigger after confirmation', async () => {
    const { services } = await renderApp({ url, reminders });
    await press(/^08:00, Morning tablets/);
    await press('Delete reminder');
    await press('Delete');
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(await services.notifications.listPending()).toEqual([]);
  });

  it('marks a dose as taken', async () => {
    await renderApp({ url, reminders });
    await press(/^Mark taken/);
    expect(screen.getByText('Taken 09:00')).toBeOnTheScreen();
  });

  it('undoes a taken dose after confirmation', async () => {
    const { storage } = await renderApp({ url, reminders });
    await press(/^Mark taken/);
    await press(/^Undo/);
    await press('Not taken');
    expect(await storage.doses.listAll()).toEqual([]);
  });

  it('starts a new list of doses at midnight', async () => {
    await renderApp({ url, reminders, now: NOW + (14 * 60 + 59) * 60_000 });
    await press(/^Mark taken/);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
    expect(screen.getByText('0 of 1 taken')).toBeOnTheScreen();
  });
});
