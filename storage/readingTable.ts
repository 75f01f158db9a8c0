import type { ReadingKind } from '@/domain/measurement';
import type { Reading, ReadingOf } from '@/domain/reading';
import { getLocalDay } from '@/domain/time';
import type { SqlValue } from '@/services/DatabaseService';

import type { SqlExecutor } from './database';
import { defineTable } from './table';

const SHARED_FIELDS = [
  'memberId',
  'kind',
  'takenAt',
  'utcOffsetMinutes',
  'source',
  'status',
  'note',
  'createdAt',
  'updatedAt',
] as const;

const FIELDS_BY_KIND = {
  bp: ['systolic', 'diastolic', 'pulse', 'arm', 'posture'],
  glucose: ['glucoseMgdl', 'glucoseType', 'exercised', 'medicated'],
  lipid: ['tcMgdl', 'hdlMgdl', 'ldlMgdl', 'tgMgdl'],
  body: ['heightCm', 'weightKg', 'bmi'],
} as const satisfies { [Kind in ReadingKind]: (keyof ReadingOf<Kind>)[] };

const table = defineTable(
  'readings',
  ['id'],
  [...SHARED_FIELDS, 'localDay', ...Object.values(FIELDS_BY_KIND).flat()],
);

type ReadingRow = Record<string, SqlValue> & { kind: ReadingKind };

/** Keeps the columns of the row's own kind, and restores its booleans. */
function toReading(row: ReadingRow): Reading {
  const reading: Record<string, unknown> = { id: row.id };
  for (const field of SHARED_FIELDS) reading[field] = row[field];
  for (const field of FIELDS_BY_KIND[row.kind]) reading[field] = row[field];
  if (row.kind === 'glucose') {
    reading.exercised = row.exercised === 1;
    reading.medicated = row.medicated === 1;
  }
  return reading as Reading;
}

/** Selects the readings that `clauses` (`WHERE`, `ORDER BY`, `LIMIT`) match, all of them of `Kind`. */
export async function selectReadings<Kind extends ReadingKind = ReadingKind>(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ReadingOf<Kind>[]> {
  const rows = await executor.query<ReadingRow>(`${table.selectSql} ${clauses}`, parameters);
  return rows.map(toReading) as ReadingOf<Kind>[];
}

export function upsertReadings(executor: SqlExecutor, readings: Reading[]): Promise<void> {
  return table.upsert(
    executor,
    readings.map((reading) => ({ ...reading, localDay: getLocalDay(reading) })),
  );
}
