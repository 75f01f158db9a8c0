import type { CsvField } from './fields';

export type SkipReason =
  | 'extraCells'
  | 'noReading'
  | 'missingDate'
  | 'invalidTime'
  | 'futureTime'
  | 'unknownMember'
  | 'missingHeight'
  | 'noteTooLong'
  | 'required'
  | 'notANumber'
  | 'notAnInteger'
  | 'outOfRange'
  | 'systolicNotAboveDiastolic'
  | 'duplicate';

/** Why a row, or one of the readings in it, is not imported. */
export interface RowProblem {
  reason: SkipReason;
  field?: CsvField;
}

export interface SkippedRow extends RowProblem {
  rowNumber: number;
  cells: string[];
}
