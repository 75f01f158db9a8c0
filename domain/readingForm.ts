import * as z from 'zod';

import {
  type GlucoseType,
  LIPID_FIELDS,
  type MeasurementOf,
  measurementSchema,
  type ReadingKind,
} from './measurement';
import {
  BLANK_INPUT,
  createNumberInput,
  NUMBER_FIELDS,
  NUMBER_FIELDS_BY_KIND,
  type NumberField,
  type NumberFormat,
  type NumberInputs,
  readStoredValue,
} from './numberInput';
import { isInRange, VALUE_RANGES } from './ranges';
import { type Reading, readingDetailsSchema } from './reading';
import { toZonedTime, type ZonedTime } from './time';
import type { ConcentrationUnit, UnitPreferences } from './units';
import { withCode } from './validation';

/** What a new reading of one member starts with. */
export interface MemberDefaults extends Pick<MeasurementOf<'bp'>, 'arm' | 'posture'> {
  heightCm: number | null;
}

/** The fields of all four metrics, so that switching the metric loses no input. */
export interface ReadingFormValues
  extends NumberInputs, NumberFormat, Pick<MeasurementOf<'bp'>, 'arm' | 'posture'> {
  kind: ReadingKind;
  memberId: string;
  /** `null` is the moment of saving. */
  time: ZonedTime | null;
  note: string;
  exercised: boolean;
  medicated: boolean;
}

export type ReadingFormChanges = Partial<ReadingFormValues>;

function mapNumberFields<Value>(getValue: (field: NumberField) => Value): Record<NumberField, Value> {
  const entries = NUMBER_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<NumberField, Value>;
}

export function createNewFormValues(
  kind: ReadingKind,
  memberId: string,
  units: UnitPreferences,
  { arm, posture, heightCm }: MemberDefaults,
): ReadingFormValues {
  const format = { ...units, glucoseType: null };
  return {
    ...mapNumberFields(() => BLANK_INPUT),
    ...format,
    kind,
    memberId,
    time: null,
    note: '',
    arm,
    posture,
    exercised: false,
    medicated: false,
    heightCm: createNumberInput('heightCm', heightCm, format),
  };
}

export function createEditFormValues(reading: Reading, units: UnitPreferences): ReadingFormValues {
  const { kind, memberId, note, takenAt, utcOffsetMinutes } = reading;
  const storedValues: Partial<Record<NumberField, number | null>> = reading;
  const format = { ...units, glucoseType: kind === 'glucose' ? reading.glucoseType : null };
  return {
    ...mapNumberFields((field) => createNumberInput(field, storedValues[field] ?? null, format)),
    ...format,
    kind,
    memberId,
    time: { takenAt, utcOffsetMinutes },
    note,
    arm: kind === 'bp' ? reading.arm : null,
    posture: kind === 'bp' ? reading.posture : null,
    exercised: kind === 'glucose' && reading.exercised,
    medicated: kind === 'glucose' && reading.medicated,
  };
}

/** Returns the input of `measurementSchema`, in storage units. */
export function toMeasurementInput(values: ReadingFormValues): Record<string, unknown> {
  return { ...values, ...mapNumberFields((field) => readStoredValue(field, values[field], values)) };
}

export function hasPhotoValues(values: ReadingFormValues): boolean {
  return NUMBER_FIELDS_BY_KIND[values.kind].some((field) => values[field].isFromPhoto);
}

const entryDetailsSchema = readingDetailsSchema
  .pick({ memberId: true, takenAt: true, utcOffsetMinutes: true, source: true, note: true })
  .refine(({ takenAt }) => takenAt <= Date.now(), { ...withCode('futureTime'), path: ['time'] });

export const readingFormSchema = z
  .custom<ReadingFormValues>()
  .transform((values): unknown => ({
    ...toMeasurementInput(values),
    ...(values.time ?? toZonedTime(Date.now())),
    source: hasPhotoValues(values) ? 'photo' : 'manual',
  }))
  .pipe(z.intersection(measurementSchema, entryDetailsSchema));

/** A valid form: a reading without its id, timestamps and derived fields. */
export type ReadingEntry = z.output<typeof readingFormSchema>;

function listEnteredValues(values: ReadingFormValues): unknown[] {
  const { memberId, time, note, arm, posture, glucoseType, exercised, medicated } = values;
  const numbers = NUMBER_FIELDS.map((field) => readStoredValue(field, values[field], values));
  return [...numbers, memberId, time?.takenAt, note, arm, posture, glucoseType, exercised, medicated];
}

/** Whether closing the form would lose input. Switching the metric or a unit is not input. */
export function hasUnsavedInput(values: ReadingFormValues, initialValues: ReadingFormValues): boolean {
  const initialEntries = listEnteredValues(initialValues);
  return listEnteredValues(values).some((entry, index) => entry !== initialEntries[index]);
}

/** Gives a new reading to another member, whose defaults replace those that the user has not changed. */
export function changeMember(
  values: ReadingFormValues,
  oldInitialValues: ReadingFormValues,
  { memberId, arm, posture, heightCm }: ReadingFormValues,
): ReadingFormChanges {
  return {
    memberId,
    ...(values.arm === oldInitialValues.arm && { arm }),
    ...(values.posture === oldInitialValues.posture && { posture }),
    ...(values.heightCm.text === oldInitialValues.heightCm.text && { heightCm }),
  };
}

/** Converts the valid values. An invalid one stays as typed: it was probably meant in the new unit. */
export function changeUnit(
  values: ReadingFormValues,
  unitField: keyof UnitPreferences,
  unit: ConcentrationUnit,
): ReadingFormChanges {
  const changes: ReadingFormChanges = { [unitField]: unit };
  const isGlucose = unitField === 'glucoseUnit';
  const range = isGlucose ? VALUE_RANGES.glucoseMgdl : VALUE_RANGES.lipidMgdl;
  for (const field of isGlucose ? NUMBER_FIELDS_BY_KIND.glucose : LIPID_FIELDS) {
    const storedValue = readStoredValue(field, values[field], values);
    if (storedValue === null || !isInRange(storedValue, range)) continue;
    const input = createNumberInput(field, storedValue, { ...values, [unitField]: unit });
    changes[field] = { ...input, isFromPhoto: values[field].isFromPhoto };
  }
  return changes;
}

/** To or from HbA1c the number keeps its digits and changes its meaning, so its stored value is void. */
export function changeGlucoseType(values: ReadingFormValues, glucoseType: GlucoseType): ReadingFormChanges {
  if ((glucoseType === 'hba1c') === (values.glucoseType === 'hba1c')) return { glucoseType };
  return { glucoseType, glucoseMgdl: { ...values.glucoseMgdl, storedValue: null } };
}
