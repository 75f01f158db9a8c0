import type { Member } from '@/domain/member';
import { type DayRange, formatIsoDate } from '@/domain/time';

/** Keeps digits and the letters of every script; drops what a file system or a URI could misread. */
const UNSAFE_CHARACTERS = /[^0-9A-Za-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Returns a name without its extension, such as `Ana_Blood-pressure_2026-12-13_2027-01-11`. */
export function buildReportFileName(member: Member, title: string, { firstDay, lastDay }: DayRange): string {
  return [member.name, title, formatIsoDate(firstDay), formatIsoDate(lastDay)]
    .map((part) => part.replace(UNSAFE_CHARACTERS, ' ').trim().replaceAll(' ', '-'))
    .filter((part) => part !== '')
    .join('_');
}
