// The JSON document inside a backup, as segments that are small enough to parse without blocking the
// interface: the head, which ends with `"readings":[`, then batches of readings, then `]}`.
import * as z from 'zod';

import { measurementSchema } from '@/domain/measurement';
import { MAX_MEMBER_COUNT, memberSchema } from '@/domain/member';
import { buildReading, type Reading, readingDetailsSchema } from '@/domain/reading';
import { type Dose, doseSchema, reminderSchema } from '@/domain/reminder';
import { settingsSchema } from '@/domain/settings';
import { instantSchema } from '@/domain/validation';

import { BACKUP_VERSION } from './container';

export const READING_BATCH_SIZE = 500;
export const DOCUMENT_END = ']}';

const headSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  settings: settingsSchema,
  members: z.array(memberSchema).min(1).max(MAX_MEMBER_COUNT),
  // Notification ids belong to the phone that scheduled them.
  reminders: z.array(reminderSchema.overwrite((reminder) => ({ ...reminder, notificationIds: [] }))),
  doses: z.array(doseSchema),
});

/** Everything in a backup but its readings. */
type DocumentHead = z.infer<typeof headSchema>;

export interface BackupDocument extends DocumentHead {
  readings: Reading[];
}

export interface RecordCounts {
  members: number;
  readings: number;
  reminders: number;
  doses: number;
}

export function countRecords(records: Record<keyof RecordCounts, { readonly length: number }>): RecordCounts {
  const { members, readings, reminders, doses } = records;
  return {
    members: members.length,
    readings: readings.length,
    reminders: reminders.length,
    doses: doses.length,
  };
}

/** Validates a reading, and derives its `status` and `bmi` again. */
function parseReading(value: unknown): Reading {
  return buildReading(readingDetailsSchema.parse(value), measurementSchema.parse(value));
}

/** Throws when `head` is invalid, since a restore would refuse it. */
export function serializeHead(head: DocumentHead): string {
  return JSON.stringify({ ...headSchema.parse(head), readings: [] }).slice(0, -DOCUMENT_END.length);
}

export function parseHead(text: string): DocumentHead {
  return headSchema.parse(JSON.parse(text + DOCUMENT_END));
}

/** Throws when a reading is invalid, since a restore would refuse it. */
export function serializeReadings(readings: Reading[], isFirstBatch: boolean): string {
  const elements = JSON.stringify(readings.map(parseReading)).slice(1, -1);
  return isFirstBatch ? elements : `,${elements}`;
}

export function parseReadings(text: string): Reading[] {
  const values: unknown[] = JSON.parse(`[${text.replace(/^,/, '')}]`);
  return values.map(parseReading);
}

function collectUniqueKeys(keys: string[], collectionName: string): Set<string> {
  const uniqueKeys = new Set(keys);
  if (uniqueKeys.size < keys.length) throw new Error(`${collectionName} holds a duplicate key`);
  return uniqueKeys;
}

/** Throws when a key occurs twice, or when a record refers to one that `document` does not hold. */
export function checkIntegrity({ members, readings, reminders, doses }: BackupDocument): void {
  const getId = ({ id }: { id: string }): string => id;
  const memberIds = collectUniqueKeys(members.map(getId), 'members');
  const reminderIds = collectUniqueKeys(reminders.map(getId), 'reminders');
  collectUniqueKeys(readings.map(getId), 'readings');
  collectUniqueKeys(doses.map(getDoseKey), 'doses');

  const hasKnownMember = ({ memberId }: { memberId: string | null }): boolean =>
    memberId === null || memberIds.has(memberId);
  if (!readings.every(hasKnownMember) || !reminders.every(hasKnownMember)) {
    throw new Error('A memberId is not in members');
  }
  if (!doses.every(({ reminderId }) => reminderIds.has(reminderId))) {
    throw new Error('A reminderId is not in reminders');
  }
}

export function getDoseKey({ reminderId, dueDate }: Dose): string {
  return `${dueDate} ${reminderId}`;
}
