import type { TFunction } from 'i18next';

import { ADULT_AGE_BY_KIND } from '@/domain/age';
import type { ReadingKind } from '@/domain/measurement';
import { roundTo } from '@/domain/numbers';
import type { Reading } from '@/domain/reading';
import { listLipidValues, type Status } from '@/domain/status';
import {
  formatGlucose,
  formatLipid,
  getGlucoseUnitSymbol,
  UNIT_SYMBOLS,
  type UnitPreferences,
} from '@/domain/units';

export interface ReadingText {
  /** The main value, such as `132/84`. */
  value: string;
  unit: string;
  /** The other recorded facts, such as `72 bpm` and `Left arm`; without the time and the note. */
  details: string[];
}

/** Shows one decimal, or two when the weight has them. */
export function formatWeight(weightKg: number): string {
  const roundedKg = roundTo(weightKg, 2);
  return Number.isInteger(roundedKg) ? roundedKg.toFixed(1) : String(roundedKg);
}

function omitAbsent(details: (string | false | null)[]): string[] {
  return details.filter((detail) => typeof detail === 'string');
}

export function describeReading(reading: Reading, units: UnitPreferences, t: TFunction): ReadingText {
  switch (reading.kind) {
    case 'bp':
      return {
        value: `${reading.systolic}/${reading.diastolic}`,
        unit: t('units.mmHg'),
        details: omitAbsent([
          reading.pulse !== null && `${reading.pulse} ${t('units.bpm')}`,
          reading.arm && t(`readings.arms.${reading.arm}`),
          reading.posture && t(`readings.postures.${reading.posture}`),
        ]),
      };
    case 'glucose':
      return {
        value: formatGlucose(reading.glucoseMgdl, units.glucoseUnit, reading.glucoseType),
        unit: getGlucoseUnitSymbol(units.glucoseUnit, reading.glucoseType),
        details: omitAbsent([
          t(`readings.glucoseTypes.${reading.glucoseType}`),
          reading.exercised && t('readings.exercised'),
          reading.medicated && t('readings.medicated'),
        ]),
      };
    case 'lipid': {
      const [mainValue, ...otherValues] = listLipidValues(reading).map(({ field, mgdl }) => ({
        label: t(`readings.shortLipids.${field}`),
        value: formatLipid(mgdl, units.lipidUnit, field),
      }));
      return {
        value: mainValue?.value ?? '',
        unit: `${UNIT_SYMBOLS[units.lipidUnit]} ${mainValue?.label}`,
        details: otherValues.map(({ label, value }) => `${label} ${value}`),
      };
    }
    case 'body':
      return {
        value: reading.bmi.toFixed(1),
        unit: t('readings.fields.bmi'),
        details: [
          `${formatWeight(reading.weightKg)} ${t('units.kg')}`,
          `${roundTo(reading.heightCm, 1)} ${t('units.cm')}`,
        ],
      };
  }
}

/** Names `status`, or for a child (`null`) the age from which a status is shown. */
export function describeStatus(kind: ReadingKind, status: Status | null, t: TFunction): string {
  return status === null
    ? t('readings.noAdultStatus', { age: ADULT_AGE_BY_KIND[kind] })
    : t(`readings.statuses.${status}`);
}
