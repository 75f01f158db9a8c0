import { AVATARS, MAX_MEMBER_COUNT, MAX_NAME_LENGTH, type Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import type { Reminder } from '@/domain/reminder';
import { formatIsoDate, toDayNumber } from '@/domain/time';

import { createDemoReadings, type ReadingProfile } from './demoReadings';

/** `chinese` has Chinese names and notes; `crowded` has ten members with the longest possible names. */
export const DEMO_VARIANTS = ['family', 'chinese', 'crowded'] as const;
export type DemoVariant = (typeof DEMO_VARIANTS)[number];

export interface DemoFamily {
  members: Member[];
  readings: Reading[];
  reminders: Reminder[];
}

const TEXTS = {
  english: {
    names: ['Ana', 'Dad', 'Mum', 'Leo'],
    notes: ['After coffee', 'Slept badly', 'After a walk', 'Slight headache'],
    titles: [
      'Morning tablets',
      'Measure blood pressure',
      'Insulin',
      'Cardiology check-up',
      'Refill prescription',
    ],
  },
  chinese: {
    names: ['安娜', '爸爸', '王奶奶', '小明'],
    notes: ['喝茶之后', '昨晚没睡好', '散步之后', '有点头痛'],
    titles: ['早上吃药', '量血压', '胰岛素', '心内科复诊', '续开处方'],
  },
};

const PERSONAL_DETAILS: Pick<Member, 'birthDate' | 'sex' | 'heightCm'>[] = [
  { birthDate: '1979-04-12', sex: 'f', heightCm: 170 },
  { birthDate: '1950-09-03', sex: 'm', heightCm: 174 },
  { birthDate: '1953-02-21', sex: 'f', heightCm: 158 },
  { birthDate: '2020-06-30', sex: 'm', heightCm: 118 },
];

const PROFILES: ReadingProfile[] = [
  {
    dayCount: 180,
    skippedDayRatio: 0.15,
    pressure: { systolic: 126, diastolic: 81, times: ['07:20', '20:00'] },
    glucose: { fastingMgdl: 93, types: ['fasting'] },
    body: { heightCm: 170, weightKg: 65 },
    hasLipids: true,
  },
  {
    dayCount: 180,
    skippedDayRatio: 0.1,
    pressure: { systolic: 140, diastolic: 87, times: ['07:00', '19:30'] },
    body: { heightCm: 174, weightKg: 82 },
    hasLipids: true,
  },
  {
    dayCount: 120,
    skippedDayRatio: 0.05,
    pressure: { systolic: 118, diastolic: 74, times: ['08:10'] },
    glucose: { fastingMgdl: 118, types: ['fasting', 'preMeal', 'postMeal2h', 'bedtime'] },
    body: { heightCm: 158, weightKg: 61 },
  },
  { dayCount: 90, skippedDayRatio: 0.3, body: { heightCm: 118, weightKg: 21 } },
];

/** The member's index, then the reminder's own fields. */
const REMINDERS: [number, Pick<Reminder, 'template' | 'time' | 'repeat'> & Partial<Reminder>][] = [
  [1, { template: 'medication', time: '08:00', repeat: 'daily' }],
  [0, { template: 'measurement', time: '20:00', repeat: 'custom', weekdays: [1, 3, 5] }],
  [2, { template: 'insulin', time: '21:30', repeat: 'daily' }],
  [1, { template: 'appointment', time: '10:15', repeat: 'once' }],
  [1, { template: 'custom', time: '09:00', repeat: 'monthly', monthDay: 31, enabled: false }],
];

const LONG_NAMES = ['Great-aunt Maria Wolfeschlegel', '住在乡下老家的外婆'.repeat(4)];

function createMembers(names: string[], now: number): Member[] {
  return names.map((name, index) => ({
    id: `demo-member-${index}`,
    name,
    ...(PERSONAL_DETAILS[index] ?? { birthDate: null, sex: null, heightCm: null }),
    avatar: AVATARS[index] ?? AVATARS[0],
    photoBase64: null,
    sortIndex: index,
    createdAt: now,
    updatedAt: now,
  }));
}

function createReminders(titles: string[], now: number): Reminder[] {
  return REMINDERS.map(([memberIndex, fields], index) => ({
    id: `demo-reminder-${index}`,
    memberId: `demo-member-${memberIndex}`,
    title: titles[index] ?? '',
    startDate: formatIsoDate(toDayNumber(now) + (fields.repeat === 'once' ? 17 : -30)),
    weekdays: [],
    monthDay: null,
    sound: 'default',
    vibrate: true,
    enabled: true,
    notificationIds: [],
    createdAt: now,
    updatedAt: now,
    ...fields,
  }));
}

function listLongNames(): string[] {
  return Array.from({ length: MAX_MEMBER_COUNT }, (_, index) =>
    `${LONG_NAMES[index % LONG_NAMES.length]}`.slice(0, MAX_NAME_LENGTH - 1).concat(String(index)),
  );
}

export function createDemoFamily(variant: DemoVariant, now: number): DemoFamily {
  const { names, notes, titles } = variant === 'chinese' ? TEXTS.chinese : TEXTS.english;
  return {
    members: createMembers(variant === 'crowded' ? listLongNames() : names, now),
    readings: PROFILES.flatMap((profile, index) =>
      createDemoReadings(`demo-member-${index}`, { ...profile, notes }, now, index + 1),
    ),
    reminders: createReminders(titles, now),
  };
}
