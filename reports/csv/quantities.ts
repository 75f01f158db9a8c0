import { calculateBmi } from '@/domain/bmi';
import { parseTypedNumber, roundTo } from '@/domain/numbers';
import { isInRange, VALUE_RANGES, type ValueRange } from '@/domain/ranges';
import { toStoredGlucose, toStoredLipid } from '@/domain/units';

import { isBlank, normalizeText, toLookupKey } from './cellText';
import { type CsvUnit, FIELD_UNITS, type NumericField, UNIT_ALIASES } from './fields';

const PLAIN_NUMBER_PATTERN = /^\d+(\.\d+)?$/;
const NUMBER_WITH_UNIT_PATTERN = /^([\d.,。]+)(?:e([+-]?\d+))? ?(\D*)$/;

/** Kilograms or centimetres per unit. */
const BODY_UNIT_FACTORS: Partial<Record<CsvUnit, number>> = { lb: 0.45359237, jin: 0.5, m: 100, inch: 2.54 };

/** A weight that gives a BMI outside this range is taken to be in another unit. */
const PLAUSIBLE_BMI_RANGE = { min: 13, max: 100 };

export const FIELD_RANGES: Record<NumericField, ValueRange> = {
  pressure: VALUE_RANGES.systolic,
  systolic: VALUE_RANGES.systolic,
  diastolic: VALUE_RANGES.diastolic,
  pulse: VALUE_RANGES.pulse,
  glucose: VALUE_RANGES.glucoseMgdl,
  hba1c: VALUE_RANGES.hba1cPercent,
  tcMgdl: VALUE_RANGES.lipidMgdl,
  hdlMgdl: VALUE_RANGES.lipidMgdl,
  ldlMgdl: VALUE_RANGES.lipidMgdl,
  tgMgdl: VALUE_RANGES.lipidMgdl,
  weightKg: VALUE_RANGES.weightKg,
  heightCm: VALUE_RANGES.heightCm,
};

function toStoredValue(value: number, unit: CsvUnit | null, field: NumericField): number {
  switch (field) {
    case 'glucose':
      return toStoredGlucose(value, unit === 'mmol' ? 'mmol' : 'mgdl', null);
    case 'tcMgdl':
    case 'hdlMgdl':
    case 'ldlMgdl':
    case 'tgMgdl':
      return toStoredLipid(value, unit === 'mmol' ? 'mmol' : 'mgdl', field);
    default: {
      const factor = unit === null ? undefined : BODY_UNIT_FACTORS[unit];
      return factor === undefined ? value : roundTo(value * factor, 2);
    }
  }
}

/** Splits `131 mmHg` into its number, which is `NaN` for any other text, and the text after it. */
function splitQuantity(cell: string): { value: number; unitText: string } {
  const [, digits = '', exponent = '0', unitText = ''] =
    NUMBER_WITH_UNIT_PATTERN.exec(normalizeText(cell)) ?? [];
  return { value: Number(`${parseTypedNumber(digits)}e${exponent}`), unitText };
}

/**
 * Returns the value of `cell` in storage units: `null` if it is blank, and `NaN` unless it is one number
 * with at most a unit of `field`. A unit in the cell wins over `columnUnit`.
 */
export function parseQuantity(cell: string, field: NumericField, columnUnit: CsvUnit | null): number | null {
  if (PLAIN_NUMBER_PATTERN.test(cell)) return toStoredValue(Number(cell), columnUnit, field);
  if (isBlank(cell)) return null;
  const { value, unitText } = splitQuantity(cell);
  const unitKey = toLookupKey(unitText);
  const unit =
    unitText === '' ? columnUnit : FIELD_UNITS[field].find((name) => UNIT_ALIASES[name].includes(unitKey));
  return unit === undefined ? NaN : toStoredValue(value, unit, field);
}

/** Lists the distinct numbers of `cells` that state no unit. */
export function listBareNumbers(cells: string[]): number[] {
  return [...new Set(cells)]
    .map(splitQuantity)
    .filter(({ value, unitText }) => unitText === '' && !Number.isNaN(value))
    .map(({ value }) => value);
}

/** Returns the only unit in which any of `values` is plausible, or `null` when the user must choose. */
export function inferUnit(values: number[], field: NumericField, heightCm: number | null): CsvUnit | null {
  function isPlausible(storedValue: number): boolean {
    return field === 'weightKg' && heightCm !== null
      ? isInRange(calculateBmi({ heightCm, weightKg: storedValue }), PLAUSIBLE_BMI_RANGE)
      : isInRange(storedValue, FIELD_RANGES[field]);
  }
  const [unit = null, ...otherUnits] = FIELD_UNITS[field].filter((candidate) =>
    values.some((value) => isPlausible(toStoredValue(value, candidate, field))),
  );
  return otherUnits.length === 0 ? unit : null;
}
