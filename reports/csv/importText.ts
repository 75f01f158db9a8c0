import type { TFunction } from 'i18next';

import { MAX_NOTE_LENGTH } from '@/domain/reading';

import type { Column } from './columns';
import { FIELD_UNITS, isNumericField } from './fields';
import { FIELD_RANGES } from './quantities';
import { CsvFileError, MAX_COLUMN_COUNT, MAX_FILE_MEGABYTES } from './readTable';
import type { RowProblem } from './rowProblem';

export function describeFileError(error: unknown, t: TFunction): { title: string; message: string } {
  const { failure, rowNumber } =
    error instanceof CsvFileError ? error : ({ failure: 'unreadable', rowNumber: undefined } as const);
  const values = { rowNumber, maxMegabytes: MAX_FILE_MEGABYTES, maxColumnCount: MAX_COLUMN_COUNT };
  return { title: t(`csv.failures.${failure}.title`), message: t(`csv.failures.${failure}.message`, values) };
}

export function describeProblem({ reason, field }: RowProblem, t: TFunction): string {
  const limits =
    field !== undefined && isNumericField(field)
      ? { ...FIELD_RANGES[field], unit: t(`csv.units.${FIELD_UNITS[field][0] ?? 'mmHg'}`) }
      : { max: MAX_NOTE_LENGTH };
  return t(`csv.reasons.${reason}`, { ...limits, field: field && t(`csv.fields.${field}`) });
}

export function describeColumn({ index, title }: Column, t: TFunction): string {
  return title === '' ? t('csv.columns.untitled', { number: index + 1 }) : title;
}
