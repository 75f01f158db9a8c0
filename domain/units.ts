import type { GlucoseType, LipidField } from './measurement';
import { roundTo } from './numbers';

export const CONCENTRATION_UNITS = ['mgdl', 'mmol'] as const;
export type ConcentrationUnit = (typeof CONCENTRATION_UNITS)[number];

export interface UnitPreferences {
  glucoseUnit: ConcentrationUnit;
  lipidUnit: ConcentrationUnit;
}

export const UNIT_SYMBOLS: Record<ConcentrationUnit, string> = { mgdl: 'mg/dL', mmol: 'mmol/L' };

const GLUCOSE_MGDL_PER_MMOL = 18.016;
const CHOLESTEROL_MGDL_PER_MMOL = 38.67;
const TRIGLYCERIDE_MGDL_PER_MMOL = 88.57;
const MMOL_REGION_CODES = ['CN', 'HK', 'GB', 'IE', 'CA', 'AU', 'NZ'];

export function getDefaultUnit(regionCode: string | null): ConcentrationUnit {
  return regionCode !== null && MMOL_REGION_CODES.includes(regionCode) ? 'mmol' : 'mgdl';
}

/** Converts an entered glucose value to whole mg/dL. An HbA1c percentage is never converted. */
export function toStoredGlucose(value: number, unit: ConcentrationUnit, type: GlucoseType | null): number {
  if (type === 'hba1c') return value;
  return Math.round(unit === 'mmol' ? value * GLUCOSE_MGDL_PER_MMOL : value);
}

/** Converts a stored glucose value to `unit`, without rounding. */
export function fromStoredGlucose(mgdl: number, unit: ConcentrationUnit, type: GlucoseType | null): number {
  return unit === 'mmol' && type !== 'hba1c' ? mgdl / GLUCOSE_MGDL_PER_MMOL : mgdl;
}

export function formatGlucose(mgdl: number, unit: ConcentrationUnit, type: GlucoseType | null): string {
  const value = fromStoredGlucose(mgdl, unit, type);
  if (type === 'hba1c') return Number.isInteger(value) ? value.toFixed(1) : String(roundTo(value, 2));
  return unit === 'mmol' ? value.toFixed(1) : String(Math.round(value));
}

export function getGlucoseUnitSymbol(unit: ConcentrationUnit, type: GlucoseType | null): string {
  return type === 'hba1c' ? '%' : UNIT_SYMBOLS[unit];
}

function getLipidFactor(unit: ConcentrationUnit, field: LipidField): number {
  if (unit === 'mgdl') return 1;
  return field === 'tgMgdl' ? TRIGLYCERIDE_MGDL_PER_MMOL : CHOLESTEROL_MGDL_PER_MMOL;
}

/** Lipids are stored unrounded, so that every two-decimal mmol/L value displays as entered. */
export function toStoredLipid(value: number, unit: ConcentrationUnit, field: LipidField): number {
  return value * getLipidFactor(unit, field);
}

export function fromStoredLipid(mgdl: number, unit: ConcentrationUnit, field: LipidField): number {
  return mgdl / getLipidFactor(unit, field);
}

export function formatLipid(mgdl: number, unit: ConcentrationUnit, field: LipidField): string {
  const value = fromStoredLipid(mgdl, unit, field);
  return unit === 'mmol' ? value.toFixed(2) : String(roundTo(value, 1));
}

/** Formats the lowest displayable value that is at or above `limitMgdl`, so that it agrees with the flags. */
export function formatLipidLimit(limitMgdl: number, unit: ConcentrationUnit, field: LipidField): string {
  if (unit === 'mgdl') return String(limitMgdl);
  return (Math.ceil(fromStoredLipid(limitMgdl, unit, field) * 100) / 100).toFixed(2);
}
