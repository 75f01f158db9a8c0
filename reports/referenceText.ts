import type { GlucoseType } from '@/domain/measurement';
import {
  BMI_LIMITS,
  GLUCOSE_LIMITS,
  LIPID_LIMITS_MGDL,
  LOW_GLUCOSE_LIMIT_MGDL,
  PRESSURE_LIMITS,
} from '@/domain/status';
import type { Series } from '@/domain/trends/series';
import { isLipidField, type SeriesField } from '@/domain/trends/seriesField';

import { formatReferenceValue, getFieldLabel } from './fieldText';
import type { ReportContext } from './ReportContext';
import { formatPressure } from './trendText';

export function describePressureLimit(status: keyof typeof PRESSURE_LIMITS, { t }: ReportContext): string {
  const limit = formatPressure(PRESSURE_LIMITS[status]);
  return t('trends.limits.below', { label: t(`readings.statuses.${status}`), limit });
}

function describeFieldReferences(
  field: SeriesField,
  glucoseType: GlucoseType | null,
  context: ReportContext,
): string[] {
  const { t, units } = context;
  const describe = (side: 'below' | 'from', label: string, limit: number): string =>
    t(`trends.limits.${side}`, { label, limit: formatReferenceValue(limit, field, units) });
  const normal = t('readings.statuses.normal');

  switch (field) {
    case 'systolic':
      return [describePressureLimit('ideal', context), describePressureLimit('normal', context)];
    case 'glucose': {
      const low = describe('below', t('readings.statuses.low'), LOW_GLUCOSE_LIMIT_MGDL);
      if (glucoseType !== null) return [low, describe('below', normal, GLUCOSE_LIMITS[glucoseType].normal)];
      return [
        low,
        describe('below', t('trends.limits.normalFasting'), GLUCOSE_LIMITS.fasting.normal),
        describe('below', t('trends.limits.normalAfterMeal'), GLUCOSE_LIMITS.postMeal2h.normal),
      ];
    }
    case 'hba1c':
      return [
        describe('below', normal, GLUCOSE_LIMITS.hba1c.normal),
        describe('from', t('readings.statuses.high'), GLUCOSE_LIMITS.hba1c.elevated),
      ];
    case 'bmi':
      return [
        describe('below', t('readings.statuses.underweight'), BMI_LIMITS.underweight),
        describe('from', t('readings.statuses.overweight'), BMI_LIMITS.normal),
      ];
    default:
      if (!isLipidField(field)) return [];
      return [
        describe(
          field === 'hdlMgdl' ? 'from' : 'below',
          getFieldLabel(field, context),
          LIPID_LIMITS_MGDL[field],
        ),
      ];
  }
}

/** Says what the reference lines of `series` mark. */
export function describeReferences(
  series: Series[],
  glucoseType: GlucoseType | null,
  context: ReportContext,
): string[] {
  return series
    .filter(({ referenceValues }) => referenceValues.length > 0)
    .flatMap(({ field }) => describeFieldReferences(field, glucoseType, context));
}
