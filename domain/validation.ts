import * as z from 'zod';

import type { ValueRange } from './ranges';

/** The issue messages of the domain schemas. The interface translates them under `validation`. */
export type ValidationCode =
  | 'required'
  | 'notANumber'
  | 'notAnInteger'
  | 'outOfRange'
  | 'systolicNotAboveDiastolic'
  | 'lipidValueRequired'
  | 'futureTime'
  | 'pastTime'
  | 'dayRequired'
  | 'tooLong';

/** Returns zod check parameters whose issue message is `code`. */
export function withCode(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

/** Reports `null` and `undefined` as `required`, and `NaN` as `notANumber`. */
export function createNumberSchema(): z.ZodNumber {
  return z.number({
    error: ({ input }): ValidationCode => (input === null || input === undefined ? 'required' : 'notANumber'),
  });
}

export function createRangeSchema({ min, max }: ValueRange): z.ZodNumber {
  return createNumberSchema().min(min, withCode('outOfRange')).max(max, withCode('outOfRange'));
}

export const idSchema = z.string().min(1).max(64);

/** Milliseconds since the Unix epoch, from the year 1900 to 2200. */
export const instantSchema = z
  .int()
  .min(Date.UTC(1900, 0, 1))
  .max(Date.UTC(2200, 0, 1));
