import { advanceTo, startBackgroundApp } from '../support/backgroundApp';
import { makeMembers, makeReminder } from '../support/builders';
import { setTimeZone } from '../support/timeZone';

const START = '2027-01-11T07:00';

describe.each(['android', 'ios'] as const)('with the app closed on %s', (platform) => {
  it('check 9: fires a weekly reminder on Mondays at 08:00', async () => {
    const app = await startBackgroundApp(platform, '2027-01-09T12:00', {
      reminders: [makeReminder({ repeat: 'weekly', weekdays: [1] })],
    });
    await advanceTo('2027-01-26T00:00');
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00', '01-18 08:00', '01-25 08:00']);
  });

  it('keeps Monday 20:00 across the start of daylight saving', async () => {
    setTimeZone('Europe/Berlin');
    const app = await startBackgroundApp(platform, '2027-03-20T12:00', {
      reminders: [makeReminder({ repeat: 'weekly', weekdays: [1], time: '20:00' })],
    });
    await advanceTo('2027-04-06T00:00');
    expect(app.listDeliveryTimes()).toEqual(['03-22 20:00', '03-29 20:00', '04-05 20:00']);
  });

  it.each([
    ['2027-03-26T12:00', '2027-03-29T12:00', ['03-27 02:30', '03-28 03:30', '03-29 02:30']],
    ['2027-10-29T12:00', '2027-11-01T12:00', ['10-30 02:30', '10-31 02:30', '11-01 02:30']],
  ])('fires 02:30 in Berlin once a day from %s', async (start, end, expected) => {
    setTimeZone('Europe/Berlin');
    const app = await startBackgroundApp(platform, start, { reminders: [makeReminder({ time: '02:30' })] });
    await advanceTo(end);
    expect(app.listDeliveryTimes()).toEqual(expected);
  });

  it('fires a monthly reminder on the 31st or the last day', async () => {
    const app = await startBackgroundApp(platform, START, {
      reminders: [makeReminder({ repeat: 'monthly', monthDay: 31 })],
    });
    await advanceTo('2027-04-01T00:00');
    expect(app.listDeliveryTimes()).toEqual(['01-31 08:00', '02-28 08:00', '03-31 08:00']);
  });

  it.each([
    ['daily', [], ['01-25 08:00', '01-26 08:00']],
    ['weekly', [1], ['01-25 08:00']],
  ] as const)('never fires a %s reminder before its start date', async (repeat, weekdays, expected) => {
    const app = await startBackgroundApp(platform, START, {
      reminders: [makeReminder({ repeat, weekdays: [...weekdays], startDate: '2027-01-25' })],
    });
    await advanceTo('2027-01-27T00:00');
    expect(app.listDeliveryTimes()).toEqual(expected);
  });

  it('fires three daily reminders of each of ten members once a day', async () => {
    const members = makeMembers(10);
    const reminders = members.flatMap(({ id }) =>
      ['08:00', '13:00', '20:00'].map((time) =>
        makeReminder({ id: `${id}-${time}`, title: `${id}-${time}`, memberId: id, time }),
      ),
    );
    const app = await startBackgroundApp(platform, START, { members, reminders });
    await advanceTo('2027-01-14T00:00');
    expect(app.notifications.deliveries.map(({ title }) => title).sort()).toEqual(
      reminders.flatMap(({ title }) => [title, title, title]).sort(),
    );
  });
});

describe('with more reminders than triggers', () => {
  const reminders = Array.from({ length: 20 }, (_, index) =>
    makeReminder({
      id: `reminder-${index}`,
      repeat: 'custom',
      weekdays: [1, 2, 3, 4, 5],
      time: `08:${10 + index}`,
    }),
  );

  it('fires all of them on Android, where each delivery refills the triggers', async () => {
    const app = await startBackgroundApp('android', START, { reminders });
    await advanceTo('2027-01-16T00:00');
    expect(app.notifications.deliveries.filter(({ title }) => title === 'Morning tablets')).toHaveLength(100);
  });

  it('asks to open the app on iOS before the first one is missed', async () => {
    const app = await startBackgroundApp('ios', START, { reminders });
    await advanceTo('2027-01-14T00:00');
    const titles = app.notifications.deliveries.map(({ title }) => title);
    expect(titles.sort()).toEqual([...Array(60).fill('Morning tablets'), 'Please open Kinpulse']);
  });
});

describe('a deferred Android alarm', () => {
  it.each(['daily', 'once'] as const)(
    'of a %s reminder is shown once when a reschedule precedes it',
    async (repeat) => {
      const app = await startBackgroundApp('android', START, {
        reminders: [makeReminder({ repeat, startDate: '2027-01-11' })],
      });
      app.notifications.deliveryDelayMs = 30 * 60_000;
      await app.reschedule();
      await advanceTo('2027-01-11T08:10');
      await app.reschedule();
      await advanceTo('2027-01-11T23:00');
      expect(app.listDeliveryTimes()).toEqual(['01-11 08:10']);
    },
  );

  it('is shown when a move to the east has put its time in the past', async () => {
    const app = await startBackgroundApp('android', START, { reminders: [makeReminder()] });
    setTimeZone('Europe/Helsinki');
    await app.reschedule();
    await advanceTo('2027-01-12T12:00');
    expect(app.listDeliveryTimes()).toEqual(['01-11 09:00', '01-12 08:00']);
  });
});

it.each(['android', 'ios'] as const)(
  'does not repeat a dismissed notification after a reschedule on %s',
  async (platform) => {
    const app = await startBackgroundApp(platform, START, { reminders: [makeReminder()] });
    await advanceTo('2027-01-11T08:05');
    await app.notifications.dismiss(['tablets:daily']);
    await app.reschedule();
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00']);
  },
);

it.each(['daily', 'once'] as const)(
  'lets iOS finish delivering a %s reminder before replacing it',
  async (repeat) => {
    const app = await startBackgroundApp('ios', START, {
      reminders: [makeReminder({ repeat, startDate: '2027-01-11' })],
    });
    app.notifications.deliveryDelayMs = 1000;
    await app.reschedule();
    await advanceTo('2027-01-11T08:00');
    await Promise.all([app.reschedule(), advanceTo('2027-01-11T09:00')]);
    expect(app.listDeliveryTimes()).toEqual(['01-11 08:00']);
  },
);

it('does not fire at once when an edit moves the time into the past', async () => {
  const app = await startBackgroundApp('android', START, { reminders: [makeReminder()] });
  await app.storage.reminders.save([makeReminder({ time: '06:00' })]);
  await app.reschedule();
  await advanceTo('2027-01-12T12:00');
  expect(app.listDeliveryTimes()).toEqual(['01-12 06:00']);
});
