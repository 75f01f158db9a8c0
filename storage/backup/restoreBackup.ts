import { getNextSortIndex, MAX_MEMBER_COUNT, type Member } from '@/domain/member';
import type { Dose, Reminder } from '@/domain/reminder';
import type { Reading } from '@/domain/reading';

import type { Repositories, Storage } from '../storage';
import { BackupError } from './BackupError';
import { type BackupDocument, getDoseKey, READING_BATCH_SIZE, type RecordCounts } from './document';

export const RESTORE_MODES = ['merge', 'replace'] as const;
export type RestoreMode = (typeof RESTORE_MODES)[number];

interface VersionedRecord {
  id: string;
  updatedAt: number;
}

/** Returns the `incoming` records that are not in `stored`, or were updated later than their match. */
function selectNewer<Item extends VersionedRecord>(incoming: Item[], stored: VersionedRecord[]): Item[] {
  const updatedAtById = new Map(stored.map(({ id, updatedAt }) => [id, updatedAt]));
  return incoming.filter(({ id, updatedAt }) => updatedAt > (updatedAtById.get(id) ?? -Infinity));
}

async function mergeMembers({ members }: Repositories, incoming: Member[]): Promise<number> {
  const stored = await members.list();
  const memberCount = new Set([...incoming, ...stored].map(({ id }) => id)).size;
  if (memberCount > MAX_MEMBER_COUNT) throw new BackupError('tooManyMembers');
  const newerMembers = selectNewer(incoming, stored);
  for (const member of newerMembers) {
    // The stored members keep their order, and the added ones follow them.
    const sortIndex =
      stored.find(({ id }) => id === member.id)?.sortIndex ?? getNextSortIndex(stored) + member.sortIndex;
    await members.save({ ...member, sortIndex });
  }
  return newerMembers.length;
}

async function mergeReadings({ readings }: Repositories, incoming: Reading[]): Promise<number> {
  let writtenCount = 0;
  for (let startIndex = 0; startIndex < incoming.length; startIndex += READING_BATCH_SIZE) {
    const batch = incoming.slice(startIndex, startIndex + READING_BATCH_SIZE);
    const newerReadings = selectNewer(batch, await readings.listUpdateTimes(batch.map(({ id }) => id)));
    await readings.save(newerReadings);
    writtenCount += newerReadings.length;
  }
  return writtenCount;
}

async function mergeReminders({ reminders }: Repositories, incoming: Reminder[]): Promise<number> {
  const newerReminders = selectNewer(incoming, await reminders.list());
  await reminders.save(newerReminders);
  return newerReminders.length;
}

async function mergeDoses({ doses }: Repositories, incoming: Dose[]): Promise<number> {
  const storedKeys = new Set((await doses.listAll()).map(getDoseKey));
  const missingDoses = incoming.filter((dose) => !storedKeys.has(getDoseKey(dose)));
  await doses.save(missingDoses);
  return missingDoses.length;
}

/** Deleting cascades to readings and doses. Feedback drafts are not part of a backup, and stay. */
async function deleteRecords({ members, reminders }: Repositories): Promise<void> {
  for (const { id } of await reminders.list()) await reminders.delete(id);
  for (const { id } of await members.list()) await members.delete(id);
}

/** Writes `document` in one transaction, and resolves to the counts of added or updated records. */
export function restoreBackup(
  storage: Storage,
  document: BackupDocument,
  mode: RestoreMode,
): Promise<RecordCounts> {
  return storage.runTransaction(async (repositories) => {
    if (mode === 'replace') await deleteRecords(repositories);
    return {
      members: await mergeMembers(repositories, document.members),
      readings: await mergeReadings(repositories, document.readings),
      reminders: await mergeReminders(repositories, document.reminders),
      doses: await mergeDoses(repositories, document.doses),
    };
  });
}
