import type { GlucoseType } from '@/domain/measurement';

import { normalizeText, toLookupKey } from './cellText';
import {
  CSV_FIELDS,
  type CsvField,
  type CsvUnit,
  DATE_FIELDS,
  FIELD_ALIASES,
  FIELD_UNITS,
  isNumericField,
  REPEATABLE_FIELDS,
  UNIT_ALIASES,
} from './fields';
import { GLUCOSE_TYPE_KEYWORDS, matchKeyword } from './keywords';

export interface Column {
  index: number;
  title: string;
  /** `null` for a column that is not read. */
  field: CsvField | null;
  /** The unit of the cells that do not state their own. */
  unit: CsvUnit | null;
  /** The type that a header such as `Fasting glucose` states. */
  glucoseType: GlucoseType | null;
}

export type MissingColumn = 'date' | 'value';

const FIELD_BY_ALIAS = new Map(
  CSV_FIELDS.flatMap((field) => FIELD_ALIASES[field].split(' ').map((alias) => [alias, field] as const)),
);
const UNIT_SUFFIXES = (Object.keys(UNIT_ALIASES) as CsvUnit[]).flatMap((unit) =>
  UNIT_ALIASES[unit].map((suffix) => ({ unit, suffix })),
);
const GLUCOSE_NAME_PATTERN = /(blood)?(glucose|sugar)|血糖值?/;
/** Glucose types in a cell, but too general to mean glucose as a header. */
const GENERAL_KEYS = ['before', 'after'];

function listUnits(field: CsvField | null): CsvUnit[] {
  return isNumericField(field) ? FIELD_UNITS[field] : [];
}

/** Also recognizes a glucose type, alone or beside a name for glucose. */
function findField(key: string): CsvField | null {
  const typeKey = key.replace(GLUCOSE_NAME_PATTERN, '');
  const isGlucoseType = GLUCOSE_TYPE_KEYWORDS.some(([, pattern]) => pattern.exec(typeKey)?.[0] === typeKey);
  return FIELD_BY_ALIAS.get(key) ?? (isGlucoseType && !GENERAL_KEYS.includes(key) ? 'glucose' : null);
}

function matchField(title: string): CsvField | null {
  const key = toLookupKey(title);
  const exactField = findField(key);
  if (exactField !== null) return exactField;
  for (const { unit, suffix } of UNIT_SUFFIXES) {
    const field = key.endsWith(suffix) ? findField(key.slice(0, -suffix.length)) : null;
    if (listUnits(field).includes(unit)) return field;
  }
  // Unknown text in brackets may be an unsupported unit, so it is ignored only where units cannot differ.
  const field = findField(toLookupKey(normalizeText(title).replace(/[([].*/s, '')));
  return field === 'hba1c' || listUnits(field).length > 1 ? null : field;
}

/** Returns `column` as a column of `field`, with the unit and glucose type that its title states. */
export function assignField(
  { index, title }: Pick<Column, 'index' | 'title'>,
  field: CsvField | null,
): Column {
  const key = toLookupKey(title);
  const units = listUnits(field);
  const statedUnit = units.find((unit) => UNIT_ALIASES[unit].some((suffix) => key.endsWith(suffix)));
  return {
    index,
    title,
    field,
    unit: (units.length === 1 ? units[0] : statedUnit) ?? null,
    glucoseType: field === 'glucose' ? matchKeyword(GLUCOSE_TYPE_KEYWORDS, title) : null,
  };
}

export function matchColumns(titles: string[]): Column[] {
  return titles.map((title, index) => assignField({ index, title: title.trim() }, matchField(title)));
}

export function findMissingColumn(columns: Column[]): MissingColumn | null {
  if (!columns.some(({ field }) => field !== null && DATE_FIELDS.includes(field))) return 'date';
  return columns.some(({ field }) => isNumericField(field)) ? null : 'value';
}

/** Lists the columns that are not read because an earlier column has the same field. */
export function listRepeatedColumns(columns: Column[]): Column[] {
  const seenFields = new Set<CsvField>();
  return columns.filter(({ field }) => {
    if (field === null || REPEATABLE_FIELDS.includes(field)) return false;
    const isRepeated = seenFields.has(field);
    seenFields.add(field);
    return isRepeated;
  });
}
