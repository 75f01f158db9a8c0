import * as z from 'zod';

import { isInRange, VALUE_RANGES, type ValueRange } from './ranges';
import { createNumberSchema, createRangeSchema, withCode } from './validation';

export const READING_KINDS = ['bp', 'glucose', 'lipid', 'body'] as const;
export const ARMS = ['left', 'right'] as const;
export const POSTURES = ['sitting', 'standing', 'lying'] as const;
export const GLUCOSE_TYPES = [
  'fasting',
  'preMeal',
  'postMeal1h',
  'postMeal2h',
  'bedtime',
  'random',
  'night',
  'hba1c',
] as const;
export const LIPID_FIELDS = ['tcMgdl', 'hdlMgdl', 'ldlMgdl', 'tgMgdl'] as const;

export type ReadingKind = (typeof READING_KINDS)[number];
export type GlucoseType = (typeof GLUCOSE_TYPES)[number];
export type LipidField = (typeof LIPID_FIELDS)[number];

export function getGlucoseRange(glucoseType: GlucoseType): ValueRange {
  return glucoseType === 'hba1c' ? VALUE_RANGES.hba1cPercent : VALUE_RANGES.glucoseMgdl;
}

function createIntegerSchema(range: ValueRange): z.ZodNumber {
  return createRangeSchema(range).refine(Number.isInteger, withCode('notAnInteger'));
}

const bloodPressureSchema = z
  .object({
    kind: z.literal('bp'),
    systolic: createIntegerSchema(VALUE_RANGES.systolic),
    diastolic: createIntegerSchema(VALUE_RANGES.diastolic),
    pulse: createIntegerSchema(VALUE_RANGES.pulse).nullable(),
    arm: z.enum(ARMS).nullable(),
    posture: z.enum(POSTURES).nullable(),
  })
  .refine(({ systolic, diastolic }) => systolic > diastolic, {
    ...withCode('systolicNotAboveDiastolic'),
    path: ['systolic'],
  });

const glucoseSchema = z
  .object({
    kind: z.literal('glucose'),
    /** Whole mg/dL, or a percentage when `glucoseType` is `hba1c`. */
    glucoseMgdl: createNumberSchema(),
    glucoseType: z.enum(GLUCOSE_TYPES, withCode('required')),
    exercised: z.boolean(),
    medicated: z.boolean(),
  })
  .refine(({ glucoseMgdl, glucoseType }) => isInRange(glucoseMgdl, getGlucoseRange(glucoseType)), {
    ...withCode('outOfRange'),
    path: ['glucoseMgdl'],
  });

const lipidValueSchema = createRangeSchema(VALUE_RANGES.lipidMgdl).nullable();

const lipidSchema = z
  .object({
    kind: z.literal('lipid'),
    tcMgdl: lipidValueSchema,
    hdlMgdl: lipidValueSchema,
    ldlMgdl: lipidValueSchema,
    tgMgdl: lipidValueSchema,
  })
  .refine((lipids) => LIPID_FIELDS.some((field) => lipids[field] !== null), {
    ...withCode('lipidValueRequired'),
    path: ['tcMgdl'],
  });

const bodySchema = z.object({
  kind: z.literal('body'),
  heightCm: createRangeSchema(VALUE_RANGES.heightCm),
  weightKg: createRangeSchema(VALUE_RANGES.weightKg),
});

/** The measured values of one reading, in storage units. Forms, photos, import and restore all use it. */
export const measurementSchema = z.discriminatedUnion('kind', [
  bloodPressureSchema,
  glucoseSchema,
  lipidSchema,
  bodySchema,
]);

export type Measurement = z.infer<typeof measurementSchema>;
export type MeasurementOf<Kind extends ReadingKind> = Extract<Measurement, { kind: Kind }>;
