import { buildTriggers } from '@/domain/buildTriggers';
import { PLATFORM_CAPABILITIES } from '@/domain/trigger';

import { makeReminder, NOW } from '../support/builders';
import { setTimeZone } from '../support/timeZone';

const { android, ios } = PLATFORM_CAPABILITIES;

describe.each(Object.entries(PLATFORM_CAPABILITIES))('on %s', (_platform, capabilities) => {
  it('uses one repeating trigger for a daily reminder', () => {
    expect(buildTriggers([makeReminder()], NOW, capabilities)).toEqual([
      {
        kind: 'daily',
        id: 'tablets:daily',
        timestamp: Date.parse('2027-01-12T08:00Z'),
        reminderId: 'tablets',
        dueDate: '2027-01-12',
        time: '08:00',
      },
    ]);
  });

  it('uses one repeating trigger for each custom weekday', () => {
    const triggers = buildTriggers([makeReminder({ repeat: 'custom', weekdays: [1, 3] })], NOW, capabilities);
    expect(triggers).toMatchObject([
      { kind: 'weekly', dueDate: '2027-01-13' },
      { kind: 'weekly', dueDate: '2027-01-18' },
    ]);
  });

  it('uses a daily trigger for all seven weekdays', () => {
    const reminder = makeReminder({ repeat: 'custom', weekdays: [0, 1, 2, 3, 4, 5, 6] });
    expect(buildTriggers([reminder], NOW, capabilities)).toMatchObject([{ kind: 'daily' }]);
  });

  it('follows a year of monthly one-shots with a message a day before the next', () => {
    const triggers = buildTriggers([makeReminder({ repeat: 'monthly', monthDay: 15 })], NOW, capabilities);
    expect(triggers).toHaveLength(13);
    expect(triggers.at(-1)).toEqual({
      kind: 'message',
      id: 'refresh',
      timestamp: Date.parse('2028-01-14T08:00Z'),
    });
  });

  it('gives an appointment tomorrow its trigger when repeats exceed the limit', () => {
    const repeats = Array.from({ length: 20 }, (_, index) =>
      makeReminder({ id: `repeat-${index}`, repeat: 'custom', weekdays: [1, 2, 3, 4, 5] }),
    );
    const appointment = makeReminder({ id: 'visit', repeat: 'once', startDate: '2027-01-12', time: '15:00' });
    const triggers = buildTriggers([...repeats, appointment], NOW, capabilities);
    expect(triggers).toHaveLength(capabilities.maxTriggerCount);
    expect(triggers.map(({ id }) => id)).toContain('visit:2027-01-12');
  });

  it('builds nothing for a one-time reminder in the past', () => {
    expect(buildTriggers([makeReminder({ repeat: 'once' })], NOW, capabilities)).toEqual([]);
  });
});

it('repeats from a future start date on Android', () => {
  expect(buildTriggers([makeReminder({ startDate: '2027-02-01' })], NOW, android)).toMatchObject([
    { kind: 'daily', timestamp: Date.parse('2027-02-01T08:00Z') },
  ]);
});

it('uses one-shots until a future start date on iOS', () => {
  const triggers = buildTriggers([makeReminder({ startDate: '2027-02-01' })], NOW, ios);
  expect(triggers.map(({ kind }) => kind)).toEqual([...Array(63).fill('oneShot'), 'message']);
});

it('repeats on iOS when the start date is the day of the next firing', () => {
  expect(buildTriggers([makeReminder({ startDate: '2027-01-12' })], NOW, ios)).toMatchObject([
    { kind: 'daily' },
  ]);
});

it('gives iOS 02:30 to repeat when daylight saving skips the next 02:30', () => {
  setTimeZone('Europe/Berlin');
  const [trigger] = buildTriggers([makeReminder({ time: '02:30' })], Date.parse('2027-03-27T12:00'), ios);
  expect(new Date(trigger!.timestamp).toTimeString()).toMatch(/^02:30/);
});
