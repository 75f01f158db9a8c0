import * as z from 'zod';

import { calculateBmi } from './bmi';
import type { Measurement, MeasurementOf, ReadingKind } from './measurement';
import { classifyMeasurement, type Status } from './status';
import { idSchema, instantSchema, withCode } from './validation';

export const MAX_NOTE_LENGTH = 500;
const MAX_UTC_OFFSET_MINUTES = 16 * 60;

/** The fields that every reading has beside its measurement. */
export const readingDetailsSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  takenAt: instantSchema,
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  source: z.enum(['manual', 'photo']),
  note: z.string().max(MAX_NOTE_LENGTH, withCode('tooLong')),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type ReadingDetails = z.infer<typeof readingDetailsSchema>;

type MeasuredValues = Exclude<Measurement, { kind: 'body' }> | (MeasurementOf<'body'> & { bmi: number });

export type Reading = ReadingDetails & MeasuredValues & { status: Status };
export type ReadingOf<Kind extends ReadingKind> = Extract<Reading, { kind: Kind }>;

/** Combines validated parts into a reading, and derives its `status` and `bmi`. */
export function buildReading(details: ReadingDetails, measurement: Measurement): Reading {
  const status = classifyMeasurement(measurement);
  if (measurement.kind === 'body') {
    return { ...details, ...measurement, bmi: calculateBmi(measurement), status };
  }
  return { ...details, ...measurement, status };
}
