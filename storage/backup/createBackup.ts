import { utf8ToBytes } from '@noble/ciphers/utils.js';

import type { Reading } from '@/domain/reading';
import type { Settings } from '@/domain/settings';
import type { RandomService } from '@/services/RandomService';

import type { Repositories, Storage } from '../storage';
import type { BackupKey } from './backupKey';
import { yieldUnlessCancelled } from './cancellation';
import { BACKUP_VERSION, calculateContainerSize, checkBackupSize, encryptContainer } from './container';
import {
  countRecords,
  DOCUMENT_END,
  READING_BATCH_SIZE,
  type RecordCounts,
  serializeHead,
  serializeReadings,
} from './document';

interface BackupOptions {
  key: BackupKey;
  random: RandomService;
  settings: Settings;
  exportedAt: number;
  signal?: AbortSignal;
}

export interface CreatedBackup {
  content: Uint8Array;
  counts: RecordCounts;
}

async function serializeRecords(
  repositories: Repositories,
  { settings, exportedAt, signal }: BackupOptions,
): Promise<{ segments: Uint8Array[]; counts: RecordCounts }> {
  const records = {
    members: await repositories.members.list(),
    reminders: await repositories.reminders.list(),
    doses: await repositories.doses.listAll(),
  };
  const segments = [
    utf8ToBytes(serializeHead({ version: BACKUP_VERSION, exportedAt, settings, ...records })),
  ];
  const counts = countRecords({ ...records, readings: [] });

  let readings: Reading[] = await repositories.readings.listInInsertionOrder(null, READING_BATCH_SIZE);
  while (readings.length > 0) {
    segments.push(utf8ToBytes(serializeReadings(readings, counts.readings === 0)));
    counts.readings += readings.length;
    // Stops before a log that cannot fit has filled the memory.
    checkBackupSize(calculateContainerSize(segments));
    await yieldUnlessCancelled(signal);
    readings = await repositories.readings.listInInsertionOrder(readings.at(-1) ?? null, READING_BATCH_SIZE);
  }
  return { segments: [...segments, utf8ToBytes(DOCUMENT_END)], counts };
}

/** Reads every record in one transaction, and encrypts after it, so that other writes do not wait for that. */
export async function createBackup(storage: Storage, options: BackupOptions): Promise<CreatedBackup> {
  const { segments, counts } = await storage.runTransaction((repositories) =>
    serializeRecords(repositories, options),
  );
  return { content: await encryptContainer(segments, options.key, options.random, options.signal), counts };
}
