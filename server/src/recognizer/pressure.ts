import { type Field, type Fields, isValidField } from './fields.js';
import { mapToRegion, type Photo, type Region } from './photo.js';
import { isValidValue } from './quantities.js';
import type { CaptionScores } from './spotter.js';
import { canBePartialDisplay } from './truncation.js';

const MAXIMUM_INSTRUMENT_SCORE = 0.9;
const THIRD_ROW_SCORE = 0.25;
const THIRD_ROW_CONFIDENCE = 0.9;

/** Returns whether `second` is on a line below `first`, or to its right on the same line. */
function isInReadingOrder(first: Region, second: Region): boolean {
  const [across, down] = mapToRegion(first, second.centerX, second.centerY);
  return down > first.height / 2 || (down > -first.height / 2 && across > 0);
}

/** Returns whether the third row clearly shows something that no monitor puts there, such as 401 or 3.00. */
function isOtherQuantity({ score, confidence, text }: Field): boolean {
  const isClear = score >= THIRD_ROW_SCORE && confidence >= THIRD_ROW_CONFIDENCE;
  return isClear && text.length >= 3 && !isValidValue(text, 'pulse');
}

/** Returns the reply lines. An unreadable pulse omits its line; any other failed check omits all lines. */
export function formatPressureLines(photo: Photo, { systolic, diastolic, pulse }: Fields): string[] {
  if (!isValidField(photo, systolic, 'systolic') || !isValidField(photo, diastolic, 'diastolic')) return [];
  if (Number(systolic.text) <= Number(diastolic.text) || !isInReadingOrder(systolic, diastolic)) return [];
  const lines = [`SYS ${systolic.text}`, `DIA ${diastolic.text}`];
  if (isValidField(photo, pulse, 'pulse')) return [...lines, `PUL ${pulse.text}`];
  if (pulse && isOtherQuantity(pulse)) return [];
  return canBePartialDisplay(photo, systolic, diastolic) ? [] : lines;
}

/** Returns whether two numbers without a pulse are a pressure, rather than from an oximeter or a thermometer. */
export function isPressureConfirmed(captions: CaptionScores): boolean {
  return captions.instrument <= MAXIMUM_INSTRUMENT_SCORE;
}
