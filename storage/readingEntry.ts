import type { ReadingKind } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import {
  createEditFormValues,
  createNewFormValues,
  type MemberDefaults,
  type ReadingFormValues,
} from '@/domain/readingForm';
import type { UnitPreferences } from '@/domain/units';
import { findUrgentCondition, type UrgentCondition } from '@/domain/urgentNotice';

import type { Repositories, Storage } from './storage';

/** What the reading form opens with. */
export interface ReadingFormStart {
  editedReading: Reading | null;
  initialValues: ReadingFormValues;
  /** The blank form of each member, by id. It is empty for an edit. */
  blankValuesByMember: Map<string, ReadingFormValues>;
}

/** Returns the arm and posture of the latest pressure, and the latest height or else the profile's. */
async function loadMemberDefaults({ readings }: Repositories, member: Member): Promise<MemberDefaults> {
  const [pressure] = await readings.listLatest(member.id, 'bp', 1);
  const [body] = await readings.listLatest(member.id, 'body', 1);
  return {
    arm: pressure?.arm ?? null,
    posture: pressure?.posture ?? null,
    heightCm: body?.heightCm ?? member.heightCm,
  };
}

/** Loads the defaults of all `members`, so that the form can change its member at once. */
export async function loadNewFormStart(
  repositories: Repositories,
  {
    kind,
    member,
    members,
    units,
  }: { kind: ReadingKind; member: Member; members: Member[]; units: UnitPreferences },
): Promise<ReadingFormStart> {
  async function loadBlankValues(owner: Member): Promise<ReadingFormValues> {
    return createNewFormValues(kind, owner.id, units, await loadMemberDefaults(repositories, owner));
  }

  const initialValues = await loadBlankValues(member);
  const otherValues = await Promise.all(members.filter(({ id }) => id !== member.id).map(loadBlankValues));
  const blankValuesByMember = new Map(
    [initialValues, ...otherValues].map((values) => [values.memberId, values]),
  );
  return { editedReading: null, initialValues, blankValuesByMember };
}

/** Resolves to `null` when the reading does not exist. */
export async function loadEditFormStart(
  { readings }: Repositories,
  readingId: string,
  units: UnitPreferences,
): Promise<ReadingFormStart | null> {
  const editedReading = await readings.find(readingId);
  if (editedReading === null) return null;
  const initialValues = createEditFormValues(editedReading, units);
  return { editedReading, initialValues, blankValuesByMember: new Map() };
}

/**
 * Stores `reading`. If it is the member's latest of its kind, a new height also updates the profile, and the
 * result is the condition that needs an urgent notice.
 */
export function saveReading(
  storage: Storage,
  reading: Reading,
  member: Member,
): Promise<UrgentCondition | null> {
  return storage.runTransaction(async ({ readings, members }) => {
    const oldReading = await readings.find(reading.id);
    await readings.save([reading]);
    const [latestReading] = await readings.listLatest(member.id, reading.kind, 1);
    if (latestReading?.id !== reading.id) return null;
    const oldHeightCm =
      oldReading?.kind === 'body' && oldReading.memberId === member.id ? oldReading.heightCm : null;
    if (reading.kind === 'body' && reading.heightCm !== oldHeightCm && reading.heightCm !== member.heightCm) {
      await members.save({ ...member, heightCm: reading.heightCm, updatedAt: reading.updatedAt });
    }
    return findUrgentCondition(reading, member, reading.updatedAt);
  });
}
