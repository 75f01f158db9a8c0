import { advanceTo, startBackgroundApp } from '../support/backgroundApp';
import { makeReminder } from '../support/builders';

const START = '2027-01-11T07:00';

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  /** Returns at 08:05, with the notification of a daily 08:00 reminder on screen. */
  async function deliverReminder(reminder = makeReminder()) {
    const app = await startBackgroundApp(platform, START, { reminders: [reminder] });
    await advanceTo('2027-01-11T08:05');
    return app;
  }

  it('names the member and offers Taken and Snooze for medication', async () => {
    const { notifications } = await deliverReminder();
    expect(notifications.displayed).toMatchObject([
      { title: 'Morning tablets', body: 'Ana · 08:00', actions: ['taken', 'snooze'] },
    ]);
  });

  it('offers only Snooze for a measurement', async () => {
    const { notifications } = await deliverReminder(makeReminder({ template: 'measurement' }));
    expect(notifications.displayed).toMatchObject([{ actions: ['snooze'] }]);
  });

  it('records one dose when Taken is pressed twice', async () => {
    const { notifications, storage } = await deliverReminder();
    const [notification] = notifications.displayed;
    await notifications.respond(notification!, 'taken');
    await advanceTo('2027-01-11T08:06');
    await notifications.respond(notification!, 'taken');
    expect(await storage.doses.listAll()).toEqual([
      { reminderId: 'tablets', dueDate: '2027-01-11', takenAt: Date.parse('2027-01-11T08:05') },
    ]);
  });

  it.each([
    ['daily', [], '2027-01-15T00:10', '2027-01-14'],
    ['weekly', [1], '2027-01-27T09:00', '2027-01-25'],
  ] as const)('records the latest firing of a %s repeat', async (repeat, weekdays, pressTime, dueDate) => {
    const app = await deliverReminder(makeReminder({ repeat, weekdays: [...weekdays] }));
    await advanceTo(pressTime);
    await app.pressAction('taken');
    expect(await app.storage.doses.listAll()).toMatchObject([{ dueDate }]);
  });

  it('ignores Taken for a deleted reminder', async () => {
    const app = await deliverReminder();
    await app.storage.reminders.delete('tablets');
    await app.pressAction('taken');
    expect(app.notifications.displayed).toEqual([]);
  });

  it('reports a dose that could not be stored', async () => {
    const app = await deliverReminder();
    jest.spyOn(app.storage.doses, 'record').mockRejectedValue(new Error('disk full'));
    await app.pressAction('taken');
    expect(app.notifications.displayed).toMatchObject([
      { body: expect.stringContaining('could not be marked') },
    ]);
  });

  it('fires again ten minutes after Snooze, despite a reschedule', async () => {
    const app = await deliverReminder();
    await app.pressAction('snooze');
    await app.reschedule();
    await advanceTo('2027-01-12T09:00');
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00', '01-11 08:15', '01-12 08:00']);
  });

  it('snoozes a one-time reminder', async () => {
    const app = await deliverReminder(makeReminder({ repeat: 'once', startDate: '2027-01-11' }));
    await app.pressAction('snooze');
    await advanceTo('2027-01-12T09:00');
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00', '01-11 08:15']);
  });

  it('keeps the due date of a snooze that passes midnight', async () => {
    const app = await deliverReminder(makeReminder({ time: '23:55' }));
    await advanceTo('2027-01-11T23:56');
    await app.pressAction('snooze');
    await advanceTo('2027-01-12T00:10');
    await app.pressAction('taken');
    expect(await app.storage.doses.listAll()).toMatchObject([{ dueDate: '2027-01-11' }]);
  });

  it('cancels a snooze once its dose is marked in the app', async () => {
    const app = await deliverReminder();
    await app.pressAction('snooze');
    await app.storage.doses.record({ reminderId: 'tablets', dueDate: '2027-01-11', takenAt: Date.now() });
    await app.reschedule();
    expect(await app.notifications.listPending()).toMatchObject([{ kind: 'daily' }]);
  });

  it('removes the notification of a dose that is marked in the app', async () => {
    const app = await deliverReminder();
    await app.storage.doses.record({ reminderId: 'tablets', dueDate: '2027-01-11', takenAt: Date.now() });
    await app.reschedule();
    expect(app.notifications.displayed).toEqual([]);
  });

  it('leaves no trigger, not even a snooze, for a disabled reminder', async () => {
    const app = await deliverReminder();
    await app.pressAction('snooze');
    await app.storage.reminders.setEnabled('tablets', false, Date.now());
    await app.reschedule();
    expect(await app.notifications.listPending()).toEqual([]);
  });

  it('leaves no trigger for a deleted reminder', async () => {
    const app = await deliverReminder();
    await app.storage.reminders.delete('tablets');
    await app.reschedule();
    expect(await app.notifications.listPending()).toEqual([]);
  });

  it('reports a snooze that could not be scheduled', async () => {
    const app = await deliverReminder();
    jest.spyOn(app.notifications, 'replacePending').mockRejectedValue(new Error('rejected'));
    await app.pressAction('snooze');
    expect(app.notifications.displayed).toMatchObject([
      { body: expect.stringContaining('could not be snoozed') },
    ]);
  });
});

describe('rescheduling', () => {
  const startApp = () => startBackgroundApp('android', START, { reminders: [makeReminder()] });

  it('is idempotent', async () => {
    const app = await startApp();
    const expected = await app.notifications.listPending();
    await app.reschedule();
    expect(await app.notifications.listPending()).toEqual(expected);
  });

  it('stores the notification ids and changes no other field', async () => {
    const { storage } = await startApp();
    expect(await storage.reminders.list()).toEqual([makeReminder({ notificationIds: ['tablets:daily'] })]);
  });

  it('keeps a snooze that arrives while another reschedule runs', async () => {
    const app = await startApp();
    await advanceTo('2027-01-11T08:05');
    const replacePending = app.notifications.replacePending.bind(app.notifications);
    jest.spyOn(app.notifications, 'replacePending').mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await replacePending(...parameters);
    });
    await Promise.all([app.reschedule(), app.pressAction('snooze'), advanceTo('2027-01-11T08:20')]);
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00', '01-11 08:15']);
  });

  it('delivers a trigger that becomes due between planning and creation', async () => {
    const app = await startApp();
    await advanceTo('2027-01-11T07:59:59');
    jest
      .spyOn(app.notifications, 'dismiss')
      .mockImplementationOnce(async () => jest.setSystemTime(Date.parse('2027-01-11T08:00:01')));
    await app.reschedule();
    await advanceTo('2027-01-12T09:00');
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00', '01-12 08:00']);
  });

  it('skips a dose that was taken early on Android', async () => {
    const app = await startApp();
    await app.storage.doses.record({ reminderId: 'tablets', dueDate: '2027-01-11', takenAt: Date.now() });
    await app.reschedule();
    await advanceTo('2027-01-12T09:00');
    expect(app.listDeliveryTimes()).toEqual(['01-12 08:00']);
  });
});
