import { BLANK_INPUT, createNumberInput, NUMBER_FIELDS, NUMBER_FIELDS_BY_KIND } from './numberInput';
import type { ReadingFormValues } from './readingForm';
import type { RecognizedValues } from './recognitionLines';

/** Empties the fields that an earlier photo filled. Typed values stay. */
export function clearPhotoValues(values: ReadingFormValues): ReadingFormValues {
  const photoFields = NUMBER_FIELDS.filter((field) => values[field].isFromPhoto);
  return { ...values, ...Object.fromEntries(photoFields.map((field) => [field, BLANK_INPUT])) };
}

/** Opens the form on the metric and unit that were read, and marks the fields that the photo filled. */
export function applyPhotoValues(values: ReadingFormValues, recognized: RecognizedValues): ReadingFormValues {
  const newValues = { ...clearPhotoValues(values), kind: recognized.kind };
  if (recognized.kind === 'glucose') {
    newValues.glucoseUnit = recognized.unit;
    // A concentration is not an HbA1c, and no other type can be guessed.
    if (newValues.glucoseType === 'hba1c') newValues.glucoseType = null;
    const input = createNumberInput('glucoseMgdl', recognized.glucoseMgdl, newValues);
    return { ...newValues, glucoseMgdl: { ...input, isFromPhoto: true } };
  }
  for (const field of NUMBER_FIELDS_BY_KIND.bp) {
    const value = recognized[field];
    newValues[field] = { ...createNumberInput(field, value, newValues), isFromPhoto: value !== null };
  }
  return newValues;
}
