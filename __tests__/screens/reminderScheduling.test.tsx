import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { handleNotificationEvent } from '@/context/handleNotificationEvent';
import { createRuntime } from '@/context/runtime';
import type { ReminderTrigger } from '@/domain/trigger';

import { makeMember, makeReminder, NOW } from '../support/builders';
import { flushUpdates, press, renderApp, startApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';
import { storeRecords } from '../support/testStorage';

const url = '/reminders';
const reminders = [makeReminder({ time: '09:01' })];
const members = [makeMember(), makeMember({ id: 'dad', name: 'Dad', sortIndex: 1 })];

type App = Awaited<ReturnType<typeof renderApp>>;

/** Writes as another feature does, without a call to reschedule. */
async function writeRecords({ runtime }: App, write: Promise<void>) {
  await write;
  await act(() => runtime.refreshQueries());
  await flushUpdates();
}

async function deliverNextMinute({ services }: App) {
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  return services.notifications.displayed;
}

async function returnToForeground() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

function createServicesWithoutPermission(grantsPermission: boolean) {
  const services = createTestServices();
  services.notifications.access.isPermitted = false;
  services.notifications.grantsPermission = grantsPermission;
  return services;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());
afterEach(() => jest.restoreAllMocks());

describe('reschedules', () => {
  it('at start', async () => {
    expect(await deliverNextMinute(await renderApp({ reminders }))).toHaveLength(1);
  });

  it('after a restore', async () => {
    const app = await renderApp({ members: [] });
    await writeRecords(app, storeRecords(app.storage, { reminders }));
    expect(await deliverNextMinute(app)).toHaveLength(1);
  });

  it('after a member is renamed', async () => {
    const app = await renderApp({ reminders });
    await writeRecords(app, app.storage.members.save(makeMember({ name: 'Anna' })));
    expect(await deliverNextMinute(app)).toMatchObject([{ body: 'Anna · 09:01' }]);
  });

  it('after a member is deleted', async () => {
    const app = await renderApp({ members, reminders });
    await writeRecords(app, app.storage.members.delete('ana'));
    expect(await app.services.notifications.listPending()).toEqual([]);
  });

  it('after the last member is deleted, including household reminders', async () => {
    const app = await renderApp({
      reminders: [...reminders, makeReminder({ id: 'shared', memberId: null })],
    });
    await writeRecords(app, app.storage.members.delete('ana'));
    expect(await app.services.notifications.listPending()).toEqual([]);
  });

  it('after a change of language', async () => {
    const app = await renderApp({ reminders });
    await act(async () => app.runtime.settingsStore.setState({ language: 'zhHans' }));
    await flushUpdates();
    expect(await deliverNextMinute(app)).toMatchObject([{ labels: { actions: { taken: '已用药' } } }]);
  });

  it('after a change of the UTC offset', async () => {
    const app = await renderApp({ reminders: [makeReminder()] });
    const replacePending = jest.spyOn(app.services.notifications, 'replacePending');
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
    await deliverNextMinute(app);
    await flushUpdates();
    expect(replacePending).toHaveBeenCalledTimes(1);
  });
});

describe('banners', () => {
  it('does not ask for permission before the first save', async () => {
    const { services } = await renderApp({
      url: '/reminder',
      services: createServicesWithoutPermission(true),
    });
    expect(services.notifications.access.isPermitted).toBe(false);
  });

  it('asks for permission on the first save', async () => {
    const { services } = await renderApp({ url, services: createServicesWithoutPermission(true) });
    await press(/^Medication/);
    await press('Save reminder');
    expect(services.notifications.access.isPermitted).toBe(true);
  });

  it('links to the system settings when permission is denied', async () => {
    const { services } = await renderApp({ url, services: createServicesWithoutPermission(false) });
    await press(/^Medication/);
    await press('Save reminder');
    await press('Turn on notifications');
    expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('asks a restored phone for permission instead of opening the settings', async () => {
    const { services } = await renderApp({ url, reminders, services: createServicesWithoutPermission(true) });
    await press('Turn on notifications');
    expect(screen.queryByText('Reminders cannot ring')).toBeNull();
    expect(services.links.openAppSettings).not.toHaveBeenCalled();
  });

  it('clears on return from the settings with permission granted', async () => {
    const { services } = await renderApp({
      url,
      reminders,
      services: createServicesWithoutPermission(false),
    });
    expect(screen.getByText('Reminders cannot ring')).toBeOnTheScreen();
    services.notifications.access.isPermitted = true;
    await returnToForeground();
    expect(screen.queryByText('Reminders cannot ring')).toBeNull();
  });

  it('warns on Home too when permission is missing', async () => {
    await renderApp({ reminders, services: createServicesWithoutPermission(false) });
    expect(screen.getByText('Reminders cannot ring')).toBeOnTheScreen();
  });

  it('shows none while every reminder is off', async () => {
    await renderApp({
      url,
      reminders: [makeReminder({ enabled: false })],
      services: createServicesWithoutPermission(false),
    });
    expect(screen.queryByText('Reminders cannot ring')).toBeNull();
  });

  it('warns without exact alarms, and still schedules', async () => {
    const services = createTestServices();
    services.notifications.access.hasExactAlarms = false;
    await renderApp({ url, reminders, services });
    expect(screen.getByText('Reminders may ring late')).toBeOnTheScreen();
    expect(await services.notifications.listPending()).toHaveLength(1);
  });

  it('shows a scheduling error outside the Reminders tab', async () => {
    const services = createTestServices();
    jest.spyOn(services.notifications, 'replacePending').mockRejectedValue(new Error('rejected'));
    await renderApp({ url: '/history', reminders, services });
    expect(screen.getByText('Reminders could not be set')).toBeOnTheScreen();
  });

  it('schedules on a retry after an error', async () => {
    const services = createTestServices();
    const replacePending = jest
      .spyOn(services.notifications, 'replacePending')
      .mockRejectedValue(new Error('rejected'));
    await renderApp({ url, reminders, services });
    replacePending.mockRestore();
    await press('Try again');
    expect(await services.notifications.listPending()).toHaveLength(1);
  });
});

describe('a pressed notification', () => {
  const measurement = makeReminder({ template: 'measurement', memberId: 'dad', time: '09:01' });

  async function pressNextNotification(app: App) {
    const [notification] = await deliverNextMinute(app);
    await act(() => app.services.notifications.respond(notification!, 'pressed'));
    await flushUpdates();
  }

  it('opens Add Reading for the member of a measurement', async () => {
    await pressNextNotification(await renderApp({ members, reminders: [measurement] }));
    expect(screen).toHavePathnameWithParams('/reading?memberId=dad');
  });

  it('opens Add Reading from a cold start', async () => {
    jest.useFakeTimers({ now: NOW });
    const runtime = createRuntime(createTestServices());
    await storeRecords(await runtime.getStorage(), { members, reminders: [measurement] });
    const trigger: ReminderTrigger = {
      kind: 'daily',
      id: 'tablets:daily',
      timestamp: NOW,
      reminderId: 'tablets',
      dueDate: '2027-01-10',
      time: '09:01',
    };
    await handleNotificationEvent(runtime, { type: 'pressed', trigger });
    await startApp(runtime);
    expect(screen).toHavePathnameWithParams('/reading?memberId=dad');
  });

  it('opens the Reminders tab for medication', async () => {
    const app = await renderApp({ reminders });
    await pressNextNotification(app);
    expect(app.getPathname()).toBe('/reminders');
  });

  it('leaves an open form in front', async () => {
    const app = await renderApp({ url: '/reminder', reminders });
    await pressNextNotification(app);
    expect(app.getPathname()).toBe('/reminder');
  });
});
