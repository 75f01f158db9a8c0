import type { Language } from '@/domain/language';
import type { Reminder } from '@/domain/reminder';
import { toDayNumber } from '@/domain/time';
import { createI18n } from '@/locales/createI18n';
import { describeDelay, describeRecurrence } from '@/locales/reminderText';

import { makeReminder, NOW } from '../support/builders';

it.each<[Language, Partial<Reminder>, string]>([
  ['en', {}, 'Every day'],
  ['en', { startDate: '2027-01-20' }, 'Every day, from 20 Jan'],
  ['en', { repeat: 'once', startDate: '2027-01-28' }, 'Once, Thu 28 January'],
  ['en', { repeat: 'weekly', weekdays: [1] }, 'Every Monday'],
  ['en', { repeat: 'custom', weekdays: [0, 1, 3] }, 'Mon, Wed, Sun'],
  ['en', { repeat: 'monthly', monthDay: 2 }, 'Monthly on the 2nd'],
  ['en', { repeat: 'monthly', monthDay: 31 }, 'Monthly on the 31st or last day'],
  ['zh-Hans', { repeat: 'weekly', weekdays: [1] }, '每星期一'],
  ['zh-Hant', { repeat: 'monthly', monthDay: 31 }, '每月 31 日或月底'],
])('describes in %s %j as %s', (language, fields, expected) => {
  expect(describeRecurrence(makeReminder(fields), toDayNumber(NOW), createI18n(language).t)).toBe(expected);
});

it.each([
  ['2027-01-11T09:01Z', 'in 1 minute'],
  ['2027-01-11T20:00Z', 'in 11 hours'],
  ['2027-01-13T08:00Z', 'in 2 days'],
])('describes the delay until %s as %s', (instant, expected) => {
  const timestamp = Date.parse(instant);
  expect(describeDelay({ timestamp, day: toDayNumber(timestamp) }, NOW, createI18n('en').t)).toBe(expected);
});
