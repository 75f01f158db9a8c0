import type { Member } from '@/domain/member';
import { buildReading, type Reading } from '@/domain/reading';
import type { ReadingRepository } from '@/storage/readingRepository';

import { processInBatches, type ProgressOptions } from './batches';
import { unescapeFormula } from './cellText';
import { CsvRow, groupColumns } from './CsvRow';
import { DuplicateFinder } from './duplicates';
import { applyHeights, type ImportOptions, resolveFormat, type TableFormat } from './importOptions';
import { createNameMatcher } from './memberNames';
import { type CsvTable, isEmptyRow } from './readTable';
import { createDetailsReader } from './rowDetails';
import { readMeasurements } from './rowMeasurements';
import type { RowProblem, SkippedRow } from './rowProblem';

export interface PreviewRequest extends ProgressOptions {
  table: CsvTable;
  options: ImportOptions;
  members: Member[];
  storedReadings: Pick<ReadingRepository, 'listInRange'>;
  /** Prefixes the id of each reading, so that saving one preview twice stores it once. */
  importId: string;
  now: number;
}

/** What an import would do. It has no readings or skipped rows until `format` is resolved. */
export interface ImportPreview {
  format: TableFormat;
  readings: Reading[];
  skippedRows: SkippedRow[];
  duplicateRows: SkippedRow[];
  /** The members whose name is in the file. */
  namedMemberIds: Set<string>;
  /** The names in the file that no member has, including those that the user has assigned. */
  unknownNames: Set<string>;
  /** The members who have a weight in the file but no height. */
  memberIdsWithoutHeight: Set<string>;
  /** Whether any row goes to `options.memberId` for lack of a name. */
  hasUnnamedRows: boolean;
  hasRowsWithoutTime: boolean;
}

/** Returns a function that gives the valid readings of a row, and records everything else in `preview`. */
function createRowReader(
  { table, options, importId, now }: PreviewRequest,
  members: Member[],
  preview: ImportPreview,
): (cells: string[], rowNumber: number) => Reading[] {
  const columns = groupColumns(preview.format.columns);
  const readDetails = createDetailsReader(preview.format.columns, preview.format.dateOrder, now);
  const matchName = createNameMatcher(members);
  const memberById = new Map(members.map((member) => [member.id, member]));

  function findMember(name: string): Member | undefined {
    if (name === '') {
      preview.hasUnnamedRows = true;
      return memberById.get(options.memberId);
    }
    const memberId = matchName(name);
    if (memberId === undefined) preview.unknownNames.add(name);
    else preview.namedMemberIds.add(memberId);
    return memberById.get(memberId ?? options.memberIdByName.get(name) ?? '');
  }

  return (cells, rowNumber) => {
    function skipRow(problem: RowProblem): Reading[] {
      preview.skippedRows.push({ ...problem, rowNumber, cells });
      return [];
    }

    if (isEmptyRow(cells)) return [];
    // An unquoted decimal comma shifts every later value into the wrong column.
    if (!isEmptyRow(cells.slice(table.columns.length))) return skipRow({ reason: 'extraCells' });
    const row = new CsvRow(cells, columns);
    const details = readDetails(row);
    if ('reason' in details) return skipRow(details);
    const member = findMember(unescapeFormula(row.getCell('member').trim()));
    if (!member) return skipRow({ reason: 'unknownMember' });
    const results = readMeasurements(row, member.heightCm);
    if (results.length === 0) return skipRow({ reason: 'noReading' });

    const { takenAt, utcOffsetMinutes, note, hasClockTime } = details;
    preview.hasRowsWithoutTime ||= !hasClockTime;
    return results.flatMap((result, resultIndex) => {
      if ('reason' in result) {
        if (result.reason === 'missingHeight') preview.memberIdsWithoutHeight.add(member.id);
        return skipRow(result);
      }
      const id = `${importId}-${rowNumber}-${resultIndex}`;
      return buildReading(
        {
          id,
          memberId: member.id,
          takenAt,
          utcOffsetMinutes,
          source: 'manual',
          note,
          createdAt: now,
          updatedAt: now,
        },
        result,
      );
    });
  };
}

export async function buildImportPreview(request: PreviewRequest): Promise<ImportPreview> {
  const { table, options } = request;
  const members = applyHeights(request.members, options);
  const preview: ImportPreview = {
    format: resolveFormat(table, options, members),
    readings: [],
    skippedRows: [],
    duplicateRows: [],
    namedMemberIds: new Set(),
    unknownNames: new Set(),
    memberIdsWithoutHeight: new Set(),
    hasUnnamedRows: false,
    hasRowsWithoutTime: false,
  };
  if (!preview.format.isResolved) return preview;

  const readRow = createRowReader(request, members, preview);
  const duplicateFinder = new DuplicateFinder(request.storedReadings);

  async function addRows(batch: string[][], startIndex: number): Promise<void> {
    const rows = batch.map((cells, index) => {
      const rowNumber = table.firstRowNumber + startIndex + index;
      return { cells, rowNumber, readings: readRow(cells, rowNumber) };
    });
    const duplicates = await duplicateFinder.findDuplicates(rows.flatMap(({ readings }) => readings));
    for (const { cells, rowNumber, readings } of rows) {
      for (const reading of readings) {
        if (duplicates.has(reading)) preview.duplicateRows.push({ reason: 'duplicate', rowNumber, cells });
        else preview.readings.push(reading);
      }
    }
  }

  await processInBatches(table.rows, addRows, request);
  return preview;
}
