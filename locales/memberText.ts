import type { TFunction } from 'i18next';

import { calculateAge } from '@/domain/age';
import type { Member } from '@/domain/member';
import type { DayNumber } from '@/domain/time';

/** Returns a text such as `76 years old · Male · 174 cm`, or `undefined` when no detail is known. */
export function describeMember(member: Member, today: DayNumber, t: TFunction): string | undefined {
  const age = calculateAge(member, today);
  const details = [
    age !== null && t('members.age', { count: age }),
    member.sex !== null && t(`members.sexes.${member.sex}`),
    member.heightCm !== null && `${member.heightCm} ${t('units.cm')}`,
  ];
  return details.filter(Boolean).join(' · ') || undefined;
}
