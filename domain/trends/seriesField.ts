import { LIPID_FIELDS, type LipidField, type ReadingKind } from '../measurement';
import type { Reading } from '../reading';
import { fromStoredGlucose, fromStoredLipid, type UnitPreferences } from '../units';

export const BODY_FIELDS = ['weightKg', 'bmi', 'heightCm'] as const;
export type BodyField = (typeof BODY_FIELDS)[number];

/** A value that is plotted as one line. HbA1c is a field of its own, so it never joins a glucose line. */
export type SeriesField = 'systolic' | 'diastolic' | 'pulse' | 'glucose' | 'hba1c' | LipidField | BodyField;

/** In storage units. A field without a value is `null` or absent. */
export type FieldAverages = Partial<Record<SeriesField, number | null>>;

export const SERIES_FIELDS_BY_KIND: Record<ReadingKind, readonly SeriesField[]> = {
  bp: ['systolic', 'diastolic', 'pulse'],
  glucose: ['glucose', 'hba1c'],
  lipid: LIPID_FIELDS,
  body: BODY_FIELDS,
};

export function isLipidField(field: SeriesField): field is LipidField {
  return SERIES_FIELDS_BY_KIND.lipid.includes(field);
}

/** Returns the value of `field` in storage units, or `null` if `reading` has none. */
export function getFieldValue(reading: Reading, field: SeriesField): number | null {
  if (reading.kind === 'glucose') {
    const ownField = reading.glucoseType === 'hba1c' ? 'hba1c' : 'glucose';
    return field === ownField ? reading.glucoseMgdl : null;
  }
  const values: Partial<Record<SeriesField, number | null>> = reading;
  return values[field] ?? null;
}

/** Converts a stored value of `field` to the unit that the user chose, without rounding. */
export function toDisplayValue(value: number, field: SeriesField, units: UnitPreferences): number {
  if (field === 'glucose') return fromStoredGlucose(value, units.glucoseUnit, null);
  return isLipidField(field) ? fromStoredLipid(value, units.lipidUnit, field) : value;
}
