import { readFile, stat } from 'node:fs/promises';

import type { TFunction } from 'i18next';

import { measurementSchema } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import { getWallTime } from '@/domain/time';
import { createImportOptions } from '@/reports/csv/importOptions';
import { buildImportPreview, type ImportPreview } from '@/reports/csv/importPreview';
import { describeColumn, describeProblem } from '@/reports/csv/importText';
import { readTable } from '@/reports/csv/readTable';

const MEMBER: Member = {
  id: 'member',
  name: 'Member',
  birthDate: null,
  sex: null,
  heightCm: 170,
  avatar: 'amber',
  photoBase64: null,
  sortIndex: 0,
  createdAt: 0,
  updatedAt: 0,
};

/** Previews the file at `path` for an empty log with one member, who is 170 cm tall and gets every row. */
export async function previewFile(path: string, now: number): Promise<ImportPreview> {
  const { size } = await stat(path);
  const table = await readTable({
    name: path,
    byteCount: size,
    readBytes: () => readFile(path),
    release() {},
  });
  const options = createImportOptions(table, MEMBER.id);
  return buildImportPreview({
    table,
    options: { ...options, columns: options.columns.filter(({ field }) => field !== 'member') },
    members: [MEMBER],
    storedReadings: { listInRange: async () => [] },
    importId: 'preview',
    now,
  });
}

/** Returns the wall-clock time and the values of `reading`, without its absent and default ones. */
export function summarizeReading(reading: Reading): Record<string, unknown> {
  const values = Object.entries(measurementSchema.parse(reading)).filter(
    ([field, value]) => value !== null && value !== false && field !== 'heightCm',
  );
  const localTime = new Date(getWallTime(reading)).toISOString().slice(0, 16);
  return { kind: reading.kind, localTime, ...Object.fromEntries(values) };
}

/** Lists what the import screen would ask or report. */
export function listMessages(
  { format, skippedRows, hasRowsWithoutTime }: ImportPreview,
  t: TFunction,
): string[] {
  const { missingColumn, dateOrderQuestion, unitQuestions, repeatedColumns } = format;
  const titles = repeatedColumns.map((column) => describeColumn(column, t)).join(', ');
  return [
    ...(missingColumn ? [t(`csv.columns.missing.${missingColumn}`)] : []),
    ...(titles ? [t('csv.columns.repeated', { titles })] : []),
    ...(dateOrderQuestion ? [t('csv.questions.dateOrder', { example: dateOrderQuestion.example })] : []),
    ...unitQuestions
      .filter(({ unit }) => unit === null)
      .map(({ column }) => t('csv.questions.unit', { column: describeColumn(column, t) })),
    ...(hasRowsWithoutTime ? [t('csv.preview.withoutTime')] : []),
    ...skippedRows.map(
      (row) => `${t('csv.preview.row', { rowNumber: row.rowNumber })}: ${describeProblem(row, t)}`,
    ),
  ];
}
