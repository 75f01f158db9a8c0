import type { TFunction } from 'i18next';

import type { LipidField } from '@/domain/measurement';
import { isLipidField, type NumberField, type NumberFormat } from '@/domain/numberInput';
import { roundTo } from '@/domain/numbers';
import {
  BMI_LIMITS,
  classifyBloodPressure,
  GLUCOSE_LIMITS,
  LIPID_LIMITS_MGDL,
  PRESSURE_LIMITS,
} from '@/domain/status';
import type { ScaledMeasurement } from '@/domain/statusScale';
import {
  type ConcentrationUnit,
  formatGlucose,
  formatLipidLimit,
  getGlucoseUnitSymbol,
  UNIT_SYMBOLS,
} from '@/domain/units';

const UNIT_KEYS = {
  systolic: 'units.mmHg',
  diastolic: 'units.mmHg',
  pulse: 'units.bpm',
  heightCm: 'units.cm',
  weightKg: 'units.kg',
} as const;

export function describeField(
  field: NumberField,
  { glucoseType, glucoseUnit, lipidUnit }: NumberFormat,
  t: TFunction,
): { label: string; unit: string } {
  if (field === 'glucoseMgdl') {
    return {
      label: t(glucoseType === 'hba1c' ? 'readings.glucoseTypes.hba1c' : 'entry.glucoseValue'),
      unit: getGlucoseUnitSymbol(glucoseUnit, glucoseType),
    };
  }
  const unit = isLipidField(field) ? UNIT_SYMBOLS[lipidUnit] : t(UNIT_KEYS[field]);
  return { label: t(`readings.fields.${field}`), unit };
}

/** Names the limit of a pressure's own status, or the normal range of a glucose or BMI. */
export function describeReference(
  measurement: ScaledMeasurement,
  glucoseUnit: ConcentrationUnit,
  t: TFunction,
): string {
  switch (measurement.kind) {
    case 'bp': {
      const status = classifyBloodPressure(measurement);
      const { systolic, diastolic } = PRESSURE_LIMITS[status === 'high' ? 'highNormal' : status];
      const key = status === 'high' ? 'entry.reference.atLeast' : 'entry.reference.below';
      return t(key, { limit: `${systolic}/${diastolic}` });
    }
    case 'glucose': {
      const { glucoseType } = measurement;
      const { low, normal } = GLUCOSE_LIMITS[glucoseType];
      if (low === null) return t('entry.reference.normalBelow', { limit: `${normal}%` });
      return t('entry.reference.normalRange', {
        min: formatGlucose(low, glucoseUnit, glucoseType),
        max: formatGlucose(normal - 1, glucoseUnit, glucoseType),
      });
    }
    case 'body':
      return t('entry.reference.normalRange', {
        min: BMI_LIMITS.underweight,
        max: roundTo(BMI_LIMITS.normal - 0.1, 1),
      });
  }
}

export function describeLipidReference(field: LipidField, unit: ConcentrationUnit, t: TFunction): string {
  const limit = formatLipidLimit(LIPID_LIMITS_MGDL[field], unit, field);
  return t(field === 'hdlMgdl' ? 'entry.reference.normalAtLeast' : 'entry.reference.normalBelow', { limit });
}
