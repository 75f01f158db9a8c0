import type { PressureField } from './numberInput';
import { isInRange, VALUE_RANGES } from './ranges';

type PressureTexts = Record<PressureField, string>;

export interface PressureTyping {
  /** The fields whose text changes. */
  texts: Partial<PressureTexts>;
  focusedField: PressureField;
}

const NEXT_FIELDS = { systolic: 'diastolic', diastolic: 'pulse', pulse: null } as const;
export const PREVIOUS_FIELDS = { systolic: null, diastolic: 'systolic', pulse: 'diastolic' } as const;

const LEADING_SEPARATORS = /^[\s/]+/;
const DIGITS_AND_SEPARATORS = /^[\d\s/]+$/;

/** Returns the leading digits of `text` once they are a whole value: two that are in range, or three. */
function findCompleteValue(field: PressureField, text: string): string | null {
  if (!DIGITS_AND_SEPARATORS.test(text)) return null;
  const twoDigits = text.slice(0, 2);
  if (isInRange(Number(twoDigits), VALUE_RANGES[field])) return twoDigits;
  return /^\d{3}/.exec(text)?.[0] ?? null;
}

/**
 * Applies the new `typedText` of `field`. A complete value moves the focus to the next field if that is
 * empty, and further digits continue there, so `1288472` gives 128/84/72 whether typed or pasted.
 */
export function applyPressureTyping(
  currentTexts: PressureTexts,
  field: PressureField,
  typedText: string,
): PressureTyping {
  const text = typedText.normalize('NFKC').replace(LEADING_SEPARATORS, '');
  const typingInPlace = { texts: { [field]: text }, focusedField: field };
  const nextField = NEXT_FIELDS[field];
  const value = findCompleteValue(field, text);
  const isDeletion = text.length < currentTexts[field].length && currentTexts[field].startsWith(text);
  if (nextField === null || value === null || isDeletion) return typingInPlace;

  const overflow = text.slice(value.length);
  // One stray digit must not replace the next field's value. A longer overflow is a paste or fast typing.
  if (currentTexts[nextField] !== '' && overflow.length < 2) return typingInPlace;
  const { texts, focusedField } = applyPressureTyping(
    { ...currentTexts, [nextField]: '' },
    nextField,
    overflow,
  );
  return { texts: { [field]: value, ...texts }, focusedField };
}
