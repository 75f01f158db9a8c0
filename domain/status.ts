import { calculateBmi } from './bmi';
import {
  type GlucoseType,
  LIPID_FIELDS,
  type LipidField,
  type Measurement,
  type MeasurementOf,
  type ReadingKind,
} from './measurement';

/** The statuses of each metric, in ascending order of value. */
export const STATUSES_BY_KIND = {
  bp: ['low', 'ideal', 'normal', 'highNormal', 'high'],
  glucose: ['low', 'normal', 'elevated', 'high'],
  lipid: ['low', 'normal', 'high'],
  body: ['underweight', 'normal', 'overweight', 'obese'],
} as const;

export type StatusOf<Kind extends ReadingKind> = (typeof STATUSES_BY_KIND)[Kind][number];
export type Status = StatusOf<ReadingKind>;

export interface Pressure {
  systolic: number;
  diastolic: number;
}

// Every limit in this file is the exclusive upper limit of the status that names it.

export const PRESSURE_LIMITS = {
  low: { systolic: 90, diastolic: 60 },
  ideal: { systolic: 120, diastolic: 80 },
  normal: { systolic: 130, diastolic: 85 },
  highNormal: { systolic: 140, diastolic: 90 },
} as const satisfies Record<string, Pressure>;

export interface GlucoseLimits {
  /** `null` for HbA1c, which has no low status. */
  low: number | null;
  normal: number;
  elevated: number;
}

export const LOW_GLUCOSE_LIMIT_MGDL = 70;
const BEFORE_MEAL_LIMITS: GlucoseLimits = { low: LOW_GLUCOSE_LIMIT_MGDL, normal: 100, elevated: 126 };
const AFTER_MEAL_LIMITS: GlucoseLimits = { low: LOW_GLUCOSE_LIMIT_MGDL, normal: 140, elevated: 200 };

export const GLUCOSE_LIMITS: Record<GlucoseType, GlucoseLimits> = {
  fasting: BEFORE_MEAL_LIMITS,
  preMeal: BEFORE_MEAL_LIMITS,
  bedtime: BEFORE_MEAL_LIMITS,
  night: BEFORE_MEAL_LIMITS,
  postMeal1h: AFTER_MEAL_LIMITS,
  postMeal2h: AFTER_MEAL_LIMITS,
  random: AFTER_MEAL_LIMITS,
  hba1c: { low: null, normal: 5.7, elevated: 6.5 },
};

/** HDL is low below its limit; the other values are normal below theirs. */
export const LIPID_LIMITS_MGDL: Record<LipidField, number> = {
  tcMgdl: 200,
  hdlMgdl: 40,
  ldlMgdl: 100,
  tgMgdl: 150,
};

export const BMI_LIMITS = { underweight: 18.5, normal: 25, overweight: 30 } as const;

export function classifyBloodPressure({ systolic, diastolic }: Pressure): StatusOf<'bp'> {
  const isBelow = (limit: Pressure): boolean => systolic < limit.systolic && diastolic < limit.diastolic;
  if (isBelow(PRESSURE_LIMITS.ideal)) {
    const { low } = PRESSURE_LIMITS;
    return systolic < low.systolic || diastolic < low.diastolic ? 'low' : 'ideal';
  }
  if (isBelow(PRESSURE_LIMITS.normal)) return 'normal';
  return isBelow(PRESSURE_LIMITS.highNormal) ? 'highNormal' : 'high';
}

export function classifyGlucose(glucoseMgdl: number, glucoseType: GlucoseType): StatusOf<'glucose'> {
  const limits = GLUCOSE_LIMITS[glucoseType];
  if (limits.low !== null && glucoseMgdl < limits.low) return 'low';
  if (glucoseMgdl < limits.normal) return 'normal';
  return glucoseMgdl < limits.elevated ? 'elevated' : 'high';
}

export function classifyLipidValue(mgdl: number, field: LipidField): StatusOf<'lipid'> {
  const isBelowLimit = mgdl < LIPID_LIMITS_MGDL[field];
  if (field === 'hdlMgdl') return isBelowLimit ? 'low' : 'normal';
  return isBelowLimit ? 'normal' : 'high';
}

export interface LipidValue {
  field: LipidField;
  mgdl: number;
  status: StatusOf<'lipid'>;
}

/** Lists the values that are present, each with its own flag. */
export function listLipidValues(lipids: MeasurementOf<'lipid'>): LipidValue[] {
  return LIPID_FIELDS.flatMap((field) => {
    const mgdl = lipids[field];
    return mgdl === null ? [] : [{ field, mgdl, status: classifyLipidValue(mgdl, field) }];
  });
}

function classifyLipids(lipids: MeasurementOf<'lipid'>): StatusOf<'lipid'> {
  const statuses = listLipidValues(lipids).map(({ status }) => status);
  if (statuses.includes('high')) return 'high';
  return statuses.includes('low') ? 'low' : 'normal';
}

export function classifyBmi(bmi: number): StatusOf<'body'> {
  if (bmi < BMI_LIMITS.underweight) return 'underweight';
  if (bmi < BMI_LIMITS.normal) return 'normal';
  return bmi < BMI_LIMITS.overweight ? 'overweight' : 'obese';
}

export function classifyMeasurement(measurement: Measurement): Status {
  switch (measurement.kind) {
    case 'bp':
      return classifyBloodPressure(measurement);
    case 'glucose':
      return classifyGlucose(measurement.glucoseMgdl, measurement.glucoseType);
    case 'lipid':
      return classifyLipids(measurement);
    case 'body':
      return classifyBmi(calculateBmi(measurement));
  }
}

/** The colour family of a status. */
export type StatusTone = 'low' | 'best' | 'good' | 'caution' | 'danger';

export function getStatusTone(kind: ReadingKind, status: Status): StatusTone {
  switch (status) {
    case 'ideal':
      return 'best';
    case 'normal':
      return kind === 'bp' ? 'good' : 'best';
    case 'low':
      return kind === 'lipid' ? 'caution' : 'low';
    case 'underweight':
      return 'low';
    case 'highNormal':
    case 'elevated':
    case 'overweight':
      return 'caution';
    case 'high':
    case 'obese':
      return 'danger';
  }
}
