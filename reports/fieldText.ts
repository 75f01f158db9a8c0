import { roundTo } from '@/domain/numbers';
import { isLipidField, type SeriesField, toDisplayValue } from '@/domain/trends/seriesField';
import {
  formatGlucose,
  formatLipid,
  formatLipidLimit,
  UNIT_SYMBOLS,
  type UnitPreferences,
} from '@/domain/units';
import { formatWeight } from '@/locales/readingText';

import type { ReportContext } from './ReportContext';

export function getFieldLabel(field: SeriesField, { t }: ReportContext): string {
  if (field === 'glucose') return t('readings.kinds.glucose');
  if (field === 'hba1c') return t('readings.glucoseTypes.hba1c');
  return isLipidField(field) ? t(`readings.shortLipids.${field}`) : t(`readings.fields.${field}`);
}

export function getFieldUnit(field: SeriesField, { t, units }: ReportContext): string {
  switch (field) {
    case 'systolic':
    case 'diastolic':
      return t('units.mmHg');
    case 'pulse':
      return t('units.bpm');
    case 'glucose':
      return UNIT_SYMBOLS[units.glucoseUnit];
    case 'hba1c':
      return '%';
    case 'weightKg':
      return t('units.kg');
    case 'heightCm':
      return t('units.cm');
    case 'bmi':
      return 'kg/m²';
    default:
      return UNIT_SYMBOLS[units.lipidUnit];
  }
}

/** Formats a stored value as it was entered. */
export function formatFieldValue(value: number, field: SeriesField, units: UnitPreferences): string {
  switch (field) {
    case 'glucose':
      return formatGlucose(value, units.glucoseUnit, null);
    case 'hba1c':
      return formatGlucose(value, units.glucoseUnit, 'hba1c');
    case 'weightKg':
      return formatWeight(value);
    case 'bmi':
    case 'heightCm':
      return roundTo(value, 1).toFixed(1);
    default:
      return isLipidField(field) ? formatLipid(value, units.lipidUnit, field) : String(value);
  }
}

export function formatReferenceValue(value: number, field: SeriesField, units: UnitPreferences): string {
  return isLipidField(field)
    ? formatLipidLimit(value, units.lipidUnit, field)
    : formatFieldValue(value, field, units);
}

function getAverageDecimalCount(field: SeriesField, units: UnitPreferences): number {
  if (field === 'systolic' || field === 'diastolic' || field === 'pulse') return 0;
  if (field === 'glucose') return units.glucoseUnit === 'mmol' ? 1 : 0;
  if (isLipidField(field)) return units.lipidUnit === 'mmol' ? 2 : 0;
  return 1;
}

export function formatAverage(average: number, field: SeriesField, units: UnitPreferences): string {
  const decimalCount = getAverageDecimalCount(field, units);
  return roundTo(toDisplayValue(average, field, units), decimalCount).toFixed(decimalCount);
}

/** Formats the signed difference of two averages as displayed, so that a hand calculation matches. */
export function formatChange(
  average: number,
  previousAverage: number,
  field: SeriesField,
  units: UnitPreferences,
): string {
  const change =
    Number(formatAverage(average, field, units)) - Number(formatAverage(previousAverage, field, units));
  if (change === 0) return '0';
  return (change > 0 ? '+' : '−') + Math.abs(change).toFixed(getAverageDecimalCount(field, units));
}
