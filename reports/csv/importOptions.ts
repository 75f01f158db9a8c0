import type { Member } from '@/domain/member';

import { type DateOrder, type DateOrderQuestion, inferDateOrder } from './calendarDate';
import {
  assignField,
  type Column,
  findMissingColumn,
  listRepeatedColumns,
  type MissingColumn,
} from './columns';
import {
  type CsvField,
  type CsvUnit,
  DATE_FIELDS,
  FIELD_UNITS,
  isNumericField,
  REPEATABLE_FIELDS,
} from './fields';
import { inferUnit, listBareNumbers } from './quantities';
import type { CsvTable } from './readTable';

/** The user's corrections and answers. */
export interface ImportOptions {
  columns: Column[];
  /** Receives the rows that name no member. */
  memberId: string;
  dateOrder: DateOrder | null;
  unitByColumnIndex: Map<number, CsvUnit>;
  /** For the names in the file that no member has. */
  memberIdByName: Map<string, string>;
  /** For the members without a stored height. */
  heightByMemberId: Map<string, number>;
}

interface UnitQuestion {
  column: Column;
  example: number;
  units: CsvUnit[];
  /** The user's answer, or else the only plausible unit. */
  unit: CsvUnit | null;
}

/** How the cells of a table are read, and what the table leaves open. */
export interface TableFormat {
  /** The columns that are read, with their units. */
  columns: Column[];
  repeatedColumns: Column[];
  missingColumn: MissingColumn | null;
  dateOrder: DateOrder | null;
  dateOrderQuestion: DateOrderQuestion | null;
  /** One for each column that states no unit. */
  unitQuestions: UnitQuestion[];
  /** No column is missing and every question has an answer. */
  isResolved: boolean;
}

export function createImportOptions({ columns }: CsvTable, memberId: string): ImportOptions {
  return {
    columns,
    memberId,
    dateOrder: null,
    unitByColumnIndex: new Map(),
    memberIdByName: new Map(),
    heightByMemberId: new Map(),
  };
}

/** Reads `column` as `field`. A field that only one column can have is taken from the others. */
export function changeColumnField(
  options: ImportOptions,
  column: Column,
  field: CsvField | null,
): ImportOptions {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  const columns = options.columns.map((other) => {
    if (other.index === column.index) return assignField(other, field);
    return isExclusive && other.field === field ? assignField(other, null) : other;
  });
  const unitByColumnIndex = new Map(options.unitByColumnIndex);
  unitByColumnIndex.delete(column.index);
  return { ...options, columns, unitByColumnIndex };
}

/** Returns `members` with the heights that the user has entered. */
export function applyHeights(members: Member[], { heightByMemberId }: ImportOptions): Member[] {
  return members.map((member) => ({
    ...member,
    heightCm: member.heightCm ?? heightByMemberId.get(member.id) ?? null,
  }));
}

export function resolveFormat({ rows }: CsvTable, options: ImportOptions, members: Member[]): TableFormat {
  const listCells = ({ index }: Column): string[] => rows.map((cells) => cells[index] ?? '');
  const repeatedColumns = listRepeatedColumns(options.columns);
  const columns = options.columns.filter(
    (column) => column.field !== null && !repeatedColumns.includes(column),
  );
  const hasMemberColumn = columns.some(({ field }) => field === 'member');
  const heightCm = hasMemberColumn
    ? null
    : (members.find(({ id }) => id === options.memberId)?.heightCm ?? null);

  const unitQuestions = columns.flatMap((column): UnitQuestion[] => {
    if (column.unit !== null || !isNumericField(column.field)) return [];
    const values = listBareNumbers(listCells(column));
    if (values[0] === undefined) return [];
    const unit = options.unitByColumnIndex.get(column.index) ?? inferUnit(values, column.field, heightCm);
    return [{ column, example: values[0], units: FIELD_UNITS[column.field], unit }];
  });

  const dateColumns = columns.filter(({ field }) => field !== null && DATE_FIELDS.includes(field));
  const inferredOrder = inferDateOrder(dateColumns.flatMap(listCells));
  const dateOrder = typeof inferredOrder === 'string' ? inferredOrder : options.dateOrder;
  const missingColumn = findMissingColumn(columns);

  return {
    columns: columns.map((column) => ({
      ...column,
      unit: column.unit ?? unitQuestions.find((question) => question.column === column)?.unit ?? null,
    })),
    repeatedColumns,
    missingColumn,
    dateOrder,
    dateOrderQuestion: typeof inferredOrder === 'string' ? null : inferredOrder,
    unitQuestions,
    isResolved:
      missingColumn === null && dateOrder !== null && unitQuestions.every(({ unit }) => unit !== null),
  };
}
