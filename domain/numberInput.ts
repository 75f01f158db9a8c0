import { getGlucoseRange, type GlucoseType, LIPID_FIELDS, type LipidField } from './measurement';
import { parseTypedNumber, roundTo } from './numbers';
import { VALUE_RANGES } from './ranges';
import {
  formatGlucose,
  formatLipid,
  formatLipidLimit,
  fromStoredLipid,
  toStoredGlucose,
  toStoredLipid,
  type UnitPreferences,
} from './units';

export const NUMBER_FIELDS_BY_KIND = {
  bp: ['systolic', 'diastolic', 'pulse'],
  glucose: ['glucoseMgdl'],
  lipid: LIPID_FIELDS,
  body: ['weightKg', 'heightCm'],
} as const;
export const NUMBER_FIELDS = Object.values(NUMBER_FIELDS_BY_KIND).flat();

export type NumberField = (typeof NUMBER_FIELDS)[number];
export type PressureField = (typeof NUMBER_FIELDS_BY_KIND.bp)[number];

/** The state of one number field of the reading form. */
export interface NumberInput {
  text: string;
  /** The exact value, in storage units, that `text` rounds. It is `null` once the user types. */
  storedValue: number | null;
  isFromPhoto: boolean;
}

export type NumberInputs = Record<NumberField, NumberInput>;

/** What decides the unit of a field's text. */
export interface NumberFormat extends UnitPreferences {
  glucoseType: GlucoseType | null;
}

export function createTypedInput(text: string): NumberInput {
  return { text, storedValue: null, isFromPhoto: false };
}

export const BLANK_INPUT = createTypedInput('');

export function isLipidField(field: NumberField): field is LipidField {
  return LIPID_FIELDS.some((lipidField) => lipidField === field);
}

function formatStoredValue(field: NumberField, storedValue: number, format: NumberFormat): string {
  if (field === 'glucoseMgdl') return formatGlucose(storedValue, format.glucoseUnit, format.glucoseType);
  if (isLipidField(field)) return formatLipid(storedValue, format.lipidUnit, field);
  return String(roundTo(storedValue, 2));
}

export function createNumberInput(
  field: NumberField,
  storedValue: number | null,
  format: NumberFormat,
): NumberInput {
  if (storedValue === null) return BLANK_INPUT;
  return { text: formatStoredValue(field, storedValue, format), storedValue, isFromPhoto: false };
}

/** Returns the value in storage units: `null` for a blank field and `NaN` for text that is no number. */
export function readStoredValue(field: NumberField, input: NumberInput, format: NumberFormat): number | null {
  if (input.storedValue !== null) return input.storedValue;
  const value = parseTypedNumber(input.text);
  if (value === null) return null;
  if (field === 'glucoseMgdl') return toStoredGlucose(value, format.glucoseUnit, format.glucoseType);
  return isLipidField(field) ? toStoredLipid(value, format.lipidUnit, field) : value;
}

/** Returns the lowest and highest text that `field` accepts in its current unit. */
export function formatInputRange(field: NumberField, format: NumberFormat): { min: string; max: string } {
  if (isLipidField(field)) {
    const { min, max } = VALUE_RANGES.lipidMgdl;
    const maxValue = Math.floor(fromStoredLipid(max, format.lipidUnit, field) * 100) / 100;
    return { min: formatLipidLimit(min, format.lipidUnit, field), max: String(maxValue) };
  }
  const { min, max } =
    field === 'glucoseMgdl' ? getGlucoseRange(format.glucoseType ?? 'random') : VALUE_RANGES[field];
  return { min: formatStoredValue(field, min, format), max: formatStoredValue(field, max, format) };
}
