import { type Reminder, reminderSchema } from '@/domain/reminder';
import { suggestDays } from '@/domain/reminderForm';
import { findUpcomingReminder, listDailyDoses } from '@/domain/reminderOverview';
import { toDayNumber } from '@/domain/time';

import { makeReminder, NOW } from '../support/builders';

const TODAY_DOSE = { reminderId: 'tablets', dueDate: '2027-01-11', takenAt: NOW };

it.each<[Partial<Reminder>, string]>([
  [{ repeat: 'weekly', weekdays: [] }, 'weekdays'],
  [{ repeat: 'weekly', weekdays: [1, 2] }, 'weekdays'],
  [{ repeat: 'custom', weekdays: [] }, 'weekdays'],
  [{ repeat: 'monthly', monthDay: null }, 'monthDay'],
])('rejects %j', (fields, field) => {
  expect(reminderSchema.safeParse(makeReminder(fields)).error?.issues).toMatchObject([{ path: [field] }]);
});

it('accepts a stored one-time reminder in the past', () => {
  expect(reminderSchema.safeParse(makeReminder({ repeat: 'once', startDate: '2020-01-01' })).success).toBe(
    true,
  );
});

it.each([
  ['weekly', { weekdays: [1], monthDay: null }],
  ['monthly', { weekdays: [], monthDay: 11 }],
] as const)('suggests today for a %s reminder that has started', (repeat, expected) => {
  expect(suggestDays(makeReminder(), repeat, toDayNumber(NOW))).toEqual(expected);
});

it('finds the enabled reminder that is due first', () => {
  const reminders = [
    makeReminder(),
    makeReminder({ id: 'off', time: '10:00', enabled: false }),
    makeReminder({ id: 'evening', time: '20:00' }),
  ];
  expect(findUpcomingReminder(reminders, [], NOW)?.reminder.id).toBe('evening');
});

it('passes over a dose that was taken early', () => {
  expect(findUpcomingReminder([makeReminder({ time: '10:00' })], [TODAY_DOSE], NOW)?.timestamp).toBe(
    Date.parse('2027-01-12T10:00Z'),
  );
});

it.each<Partial<Reminder>>([
  { template: 'measurement' },
  { enabled: false },
  { repeat: 'weekly', weekdays: [2] },
])('lists no dose on Monday for %j', (fields) => {
  expect(listDailyDoses([makeReminder(fields)], [], NOW)).toEqual([]);
});

it('keeps a taken dose listed after its reminder is turned off', () => {
  expect(listDailyDoses([makeReminder({ enabled: false })], [TODAY_DOSE], NOW)).toMatchObject([
    { takenAt: NOW },
  ]);
});
