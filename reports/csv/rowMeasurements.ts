import { type GlucoseType, type Measurement, measurementSchema } from '@/domain/measurement';

import { isBlank, normalizeText } from './cellText';
import type { CsvRow } from './CsvRow';
import type { CsvField } from './fields';
import {
  ARM_KEYWORDS,
  FLAG_KEYWORDS,
  GLUCOSE_TYPE_KEYWORDS,
  matchKeyword,
  POSTURE_KEYWORDS,
} from './keywords';
import { parseQuantity } from './quantities';
import type { RowProblem, SkipReason } from './rowProblem';

type MeasurementResult = Measurement | RowProblem;

/** Validates `candidate`. A problem names `field`, or else the property that failed. */
function validateMeasurement(candidate: unknown, field?: CsvField): MeasurementResult {
  const { data, error } = measurementSchema.safeParse(candidate);
  if (data) return data;
  const [issue] = error.issues;
  return { reason: issue?.message as SkipReason, field: field ?? (issue?.path[0] as CsvField) };
}

function readPressure(row: CsvRow): MeasurementResult | null {
  const combinedText = row.getText('pressure');
  const parts = combinedText === '' ? [] : normalizeText(combinedText).split('/');
  if (parts.length > 3) return { reason: 'notANumber', field: 'pressure' };
  const systolic = row.getQuantity('systolic') ?? parseQuantity(parts[0] ?? '', 'systolic', 'mmHg');
  const diastolic = row.getQuantity('diastolic') ?? parseQuantity(parts[1] ?? '', 'diastolic', 'mmHg');
  if (systolic === null && diastolic === null) return null;
  return validateMeasurement({
    kind: 'bp',
    systolic,
    diastolic,
    pulse: row.getQuantity('pulse') ?? parseQuantity(parts[2] ?? '', 'pulse', 'bpm'),
    arm: matchKeyword(ARM_KEYWORDS, row.getCell('arm')),
    posture: matchKeyword(POSTURE_KEYWORDS, row.getCell('posture')),
  });
}

function buildGlucose(row: CsvRow, glucoseMgdl: number, glucoseType: GlucoseType): MeasurementResult {
  const exercised = matchKeyword(FLAG_KEYWORDS, row.getCell('exercised')) ?? false;
  const medicated = matchKeyword(FLAG_KEYWORDS, row.getCell('medicated')) ?? false;
  const field = glucoseType === 'hba1c' ? 'hba1c' : 'glucose';
  return validateMeasurement({ kind: 'glucose', glucoseMgdl, glucoseType, exercised, medicated }, field);
}

function readGlucoseColumns(row: CsvRow): MeasurementResult[] {
  const results: MeasurementResult[] = [];
  for (const { index, unit, glucoseType } of row.columns.glucose ?? []) {
    const cell = row.cells[index] ?? '';
    if (isBlank(cell)) continue;
    const type =
      glucoseType ?? matchKeyword(GLUCOSE_TYPE_KEYWORDS, row.listCells('glucoseType').join('')) ?? 'random';
    const value = parseQuantity(cell, type === 'hba1c' ? 'hba1c' : 'glucose', unit);
    results.push(buildGlucose(row, value ?? NaN, type));
  }
  return results;
}

function readHba1c(row: CsvRow): MeasurementResult | null {
  const percentage = row.getQuantity('hba1c');
  return percentage === null ? null : buildGlucose(row, percentage, 'hba1c');
}

function readLipids(row: CsvRow): MeasurementResult | null {
  const tcMgdl = row.getQuantity('tcMgdl');
  const hdlMgdl = row.getQuantity('hdlMgdl');
  const ldlMgdl = row.getQuantity('ldlMgdl');
  const tgMgdl = row.getQuantity('tgMgdl');
  if ((tcMgdl ?? hdlMgdl ?? ldlMgdl ?? tgMgdl) === null) return null;
  return validateMeasurement({ kind: 'lipid', tcMgdl, hdlMgdl, ldlMgdl, tgMgdl });
}

function readBody(row: CsvRow, memberHeightCm: number | null): MeasurementResult | null {
  const weightKg = row.getQuantity('weightKg');
  if (weightKg === null) return null;
  const heightCm = row.getQuantity('heightCm') ?? memberHeightCm;
  if (heightCm === null) return { reason: 'missingHeight' };
  return validateMeasurement({ kind: 'body', heightCm, weightKg });
}

/** Returns one result for each metric that has a value in `row`. */
export function readMeasurements(row: CsvRow, memberHeightCm: number | null): MeasurementResult[] {
  return [
    ...readGlucoseColumns(row),
    readPressure(row),
    readBody(row, memberHeightCm),
    readHba1c(row),
    readLipids(row),
  ].filter((result) => result !== null);
}
