import Papa from 'papaparse';

import type { PickedFile } from '@/services/FileService';

import { type Column, findMissingColumn, matchColumns } from './columns';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_COLUMN_COUNT = 200;
const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const DELIMITERS = [',', ';', '\t', '|', '，'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;

type CsvFileFailure = 'tooLarge' | 'notUtf8' | 'noRows' | 'notATable' | 'brokenQuotes';

export class CsvFileError extends Error {
  override name = 'CsvFileError';

  constructor(
    readonly failure: CsvFileFailure,
    readonly rowNumber?: number,
  ) {
    super(`Cannot read the CSV file: ${failure}`);
  }
}

export interface CsvTable {
  columns: Column[];
  /** The rows below the header, including empty ones. */
  rows: string[][];
  /** The number that a spreadsheet shows for `rows[0]`. */
  firstRowNumber: number;
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  columns: Column[];
}

export function isEmptyRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError('notUtf8');
  }
}

/** Ranks a row with a date and a value column first, then by its known names, then by its filled cells. */
function scoreHeader({ columns }: HeaderCandidate): number {
  const fieldCount = columns.filter(({ field }) => field !== null).length;
  const titleCount = columns.filter(({ title }) => title !== '').length;
  if (findMissingColumn(columns) === null) return 2 * MAX_COLUMN_COUNT + fieldCount;
  return fieldCount > 1 ? MAX_COLUMN_COUNT + fieldCount : titleCount;
}

/** Finds the delimiter together with the header, since title rows and decimal commas mislead a guess. */
function findHeader(text: string): HeaderCandidate {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.flatMap(
      (cells, rowIndex) =>
        cells.length > 1 && cells.length <= MAX_COLUMN_COUNT && !isEmptyRow(cells)
          ? [{ delimiter, rowIndex, columns: matchColumns(cells) }]
          : [],
    ),
  );
  if (candidates.length === 0) throw new CsvFileError(sample.trim() === '' ? 'noRows' : 'notATable');
  const header = candidates.reduce((best, next) => (scoreHeader(next) > scoreHeader(best) ? next : best));
  const isDataRow =
    findMissingColumn(header.columns) !== null && header.columns.some(({ title }) => /^\d/.test(title));
  // A table without a header keeps all its rows, and the user assigns its columns.
  return isDataRow
    ? { ...header, rowIndex: -1, columns: matchColumns(header.columns.map(() => '')) }
    : header;
}

/** Reads and releases `file`. Rejects with a `CsvFileError` when its content is not a usable table. */
export async function readTable(file: PickedFile): Promise<CsvTable> {
  try {
    if (file.byteCount > MAX_BYTE_COUNT) throw new CsvFileError('tooLarge');
    // Papa Parse accepts one kind of line end per file.
    const text = decodeUtf8(await file.readBytes()).replace(/\r\n?/g, '\n');
    const { delimiter, rowIndex, columns } = findHeader(text);
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
    // An unbalanced quote absorbs the rows after it, so the rest of the file cannot be trusted.
    if (errors[0]) throw new CsvFileError('brokenQuotes', (errors[0].row ?? 0) + 1);
    const rows = data.slice(rowIndex + 1);
    if (rows.every(isEmptyRow)) throw new CsvFileError('noRows');
    return { columns, rows, firstRowNumber: rowIndex + 2 };
  } finally {
    file.release();
  }
}
