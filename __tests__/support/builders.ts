import { randomUUID } from 'node:crypto';

import type { MeasurementOf } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import { buildReading, type ReadingDetails, type ReadingOf } from '@/domain/reading';
import type { Reminder } from '@/domain/reminder';

/** Monday 11 January 2027, 09:00 UTC. `renderApp` starts its clock here. */
export const NOW = Date.parse('2027-01-11T09:00:00Z');
const CREATED_AT = Date.parse('2027-01-01T00:00:00Z');

export function makeMember(fields: Partial<Member> = {}): Member {
  return {
    id: 'ana',
    name: 'Ana',
    birthDate: null,
    sex: null,
    heightCm: null,
    avatar: 'amber',
    photoBase64: null,
    sortIndex: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function makeMembers(memberCount: number) {
  return Array.from({ length: memberCount }, (_, index) =>
    makeMember({ id: `member-${index}`, name: `Member ${index}`, sortIndex: index }),
  );
}

function defineReadingBuilder<Kind extends MeasurementOf<'bp' | 'glucose' | 'lipid' | 'body'>>(
  defaults: Kind,
) {
  return (fields: Partial<Kind & ReadingDetails> = {}) => {
    const parts = {
      id: randomUUID(),
      memberId: 'ana',
      takenAt: Date.parse('2027-01-11T07:00:00Z'),
      utcOffsetMinutes: 0,
      source: 'manual' as const,
      note: '',
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...defaults,
      ...fields,
    };
    return buildReading(parts, parts) as ReadingOf<Kind['kind']>;
  };
}

export const makePressure = defineReadingBuilder<MeasurementOf<'bp'>>({
  kind: 'bp',
  systolic: 118,
  diastolic: 76,
  pulse: 70,
  arm: null,
  posture: null,
});

export const makeGlucose = defineReadingBuilder<MeasurementOf<'glucose'>>({
  kind: 'glucose',
  glucoseMgdl: 95,
  glucoseType: 'fasting',
  exercised: false,
  medicated: false,
});

export const makeLipids = defineReadingBuilder<MeasurementOf<'lipid'>>({
  kind: 'lipid',
  tcMgdl: null,
  hdlMgdl: 55,
  ldlMgdl: null,
  tgMgdl: null,
});

export const makeBody = defineReadingBuilder<MeasurementOf<'body'>>({
  kind: 'body',
  heightCm: 170,
  weightKg: 65,
});

export function makeReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: 'tablets',
    memberId: 'ana',
    template: 'medication',
    title: 'Morning tablets',
    time: '08:00',
    startDate: '2027-01-01',
    repeat: 'daily',
    weekdays: [],
    monthDay: null,
    sound: 'default',
    vibrate: true,
    enabled: true,
    notificationIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}
