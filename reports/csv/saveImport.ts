import type { Reading } from '@/domain/reading';
import type { Storage } from '@/storage/storage';

import { processInBatches, type ProgressOptions } from './batches';

interface ImportChanges {
  readings: Reading[];
  /** Saved to the profile of each member. */
  heightByMemberId: Map<string, number>;
}

/** Stores all of `changes` in one transaction, or nothing. */
export function saveImport(
  storage: Storage,
  { readings, heightByMemberId }: ImportChanges,
  progress: ProgressOptions = {},
): Promise<void> {
  return storage.runTransaction(async (repositories) => {
    for (const member of await repositories.members.list()) {
      const heightCm = heightByMemberId.get(member.id);
      if (heightCm !== undefined)
        await repositories.members.save({ ...member, heightCm, updatedAt: Date.now() });
    }
    await processInBatches(readings, (batch) => repositories.readings.save(batch), progress);
  });
}
