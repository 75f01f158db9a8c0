import { randomBytes, randomUUID } from 'node:crypto';

import type { Dose } from '@/domain/reminder';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { type BackupKey, createKeyParameters } from '@/storage/backup/backupKey';
import { parseContainer } from '@/storage/backup/container';
import { createBackup } from '@/storage/backup/createBackup';
import type { BackupDocument } from '@/storage/backup/document';
import { decryptBackup } from '@/storage/backup/readBackup';
import type { Storage } from '@/storage/storage';

import { makeMember, NOW } from './builders';

export const random = { createId: randomUUID, createBytes: randomBytes };

/** Skips key derivation, which has its own tests. */
export const TEST_KEY: BackupKey = { parameters: createKeyParameters(random), bytes: new Uint8Array(32) };

export function makeDose(fields: Partial<Dose> = {}): Dose {
  return {
    reminderId: 'tablets',
    dueDate: '2027-01-10',
    takenAt: Date.parse('2027-01-10T08:05Z'),
    ...fields,
  };
}

export function makeDocument(fields: Partial<BackupDocument> = {}): BackupDocument {
  return {
    version: 1,
    exportedAt: NOW,
    settings: createDefaultSettings(null),
    members: [makeMember()],
    reminders: [],
    doses: [],
    readings: [],
    ...fields,
  };
}

export async function createBackupFile(storage: Storage, key = TEST_KEY, changes: Partial<Settings> = {}) {
  const settings = { ...createDefaultSettings(null), ...changes };
  return (await createBackup(storage, { key, random, settings, exportedAt: NOW })).content;
}

export async function openBackupFile(file: Uint8Array, key = TEST_KEY) {
  return decryptBackup(parseContainer(file), key);
}

export function makePickedFile(content: Uint8Array, byteCount = content.length) {
  return { name: 'family.kinpulse', byteCount, readBytes: jest.fn(async () => content), release: jest.fn() };
}

/** Every record that a backup carries. */
export async function listRecords(storage: Storage) {
  return {
    members: await storage.members.list(),
    readings: await storage.readings.listInInsertionOrder(null, 100_000),
    reminders: await storage.reminders.list(),
    doses: await storage.doses.listAll(),
  };
}
