import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeStorageServices } from '@/dev/node/createNodeStorageServices';
import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import type { Reminder } from '@/domain/reminder';
import { openStorage } from '@/storage/openStorage';
import type { Storage } from '@/storage/storage';

import { makeMember } from './builders';

const directory = mkdtempSync(join(tmpdir(), 'kinpulse-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

export interface TestRecords {
  /** Defaults to `makeMember()`. */
  members?: Member[];
  readings?: Reading[];
  reminders?: Reminder[];
}

export function createTestStorageServices() {
  return createNodeStorageServices(directory);
}

export async function storeRecords(
  storage: Storage,
  { members = [makeMember()], readings = [], reminders = [] }: TestRecords,
) {
  for (const member of members) await storage.members.save(member);
  await storage.readings.save(readings);
  await storage.reminders.save(reminders);
}

/** Opens a new encrypted database file that holds `records`. */
export async function openTestStorage(records: TestRecords = {}) {
  const storage = await openStorage(createTestStorageServices());
  await storeRecords(storage, records);
  return storage;
}
