import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import type { MemberDefaults } from '@/domain/readingForm';
import { findUrgentCondition, type UrgentCondition } from '@/domain/urgentNotice';

import type { Repositories, Storage } from './storage';

/** Returns the arm and posture of the latest pressure, and the latest height or else the profile's. */
export async function loadMemberDefaults(
  { readings }: Repositories,
  member: Member,
): Promise<MemberDefaults> {
  const [pressure] = await readings.listLatest(member.id, 'bp', 1);
  const [body] = await readings.listLatest(member.id, 'body', 1);
  return {
    arm: pressure?.arm ?? null,
    posture: pressure?.posture ?? null,
    heightCm: body?.heightCm ?? member.heightCm,
  };
}

/**
 * Stores `reading`. If it is the member's latest of its kind, a height also updates the profile, and the
 * result is the condition that needs an urgent notice.
 */
export function saveReading(
  storage: Storage,
  reading: Reading,
  member: Member,
): Promise<UrgentCondition | null> {
  return storage.runTransaction(async ({ readings, members }) => {
    await readings.save([reading]);
    const [latestReading] = await readings.listLatest(member.id, reading.kind, 1);
    if (latestReading?.id !== reading.id) return null;
    if (reading.kind === 'body' && reading.heightCm !== member.heightCm) {
      await members.save({ ...member, heightCm: reading.heightCm, updatedAt: reading.updatedAt });
    }
    return findUrgentCondition(reading, member, reading.updatedAt);
  });
}
