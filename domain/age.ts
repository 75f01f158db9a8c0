import { differenceInYears } from 'date-fns/differenceInYears';

import type { ReadingKind } from './measurement';
import type { Member } from './member';
import type { Reading } from './reading';
import type { Status } from './status';
import { type DayNumber, getLocalDay, parseIsoDate, toLocalDate } from './time';

type BirthDate = Pick<Member, 'birthDate'>;

/** The age from which the adult statuses of a metric apply. Glucose and lipids have no age limit. */
export const ADULT_AGE_BY_KIND: Partial<Record<ReadingKind, number>> = { bp: 13, body: 18 };

/** Returns the completed years on `day`, or `null` without a birth date. */
export function calculateAge({ birthDate }: BirthDate, day: DayNumber): number | null {
  return birthDate === null
    ? null
    : differenceInYears(toLocalDate(day), toLocalDate(parseIsoDate(birthDate)));
}

/** Whether the adult status and advice may be shown for a reading of `kind` taken on `day`. */
export function usesAdultRanges(member: BirthDate, kind: ReadingKind, day: DayNumber): boolean {
  const adultAge = ADULT_AGE_BY_KIND[kind];
  if (adultAge === undefined) return true;
  const age = calculateAge(member, day);
  return age === null || age >= adultAge;
}

/** Returns the status to show, which is `null` when the member was a child on the reading's date. */
export function getDisplayedStatus(reading: Reading, member: BirthDate): Status | null {
  return usesAdultRanges(member, reading.kind, getLocalDay(reading)) ? reading.status : null;
}
