import type { DisplayObject } from './display.js';
import type { Label } from './locator.js';
import type { Photo } from './photo.js';
import { isValidValue, type Quantity } from './quantities.js';
import type { Transcription } from './reader.js';
import { canBeTruncated } from './truncation.js';

const MINIMUM_SCORE = 0.6;
const MINIMUM_SCORE_MARGIN = 0.2;
const MINIMUM_CONFIDENCE = 0.9;
const MAXIMUM_ANGLE_DIFFERENCE = Math.PI / 4;

/** An object that the locator found, with the text that the reader gave it. */
export type Field = DisplayObject & Transcription;
export type Fields = Partial<Record<Label, Field>>;

function isConfident(field: Field | undefined): boolean {
  return field !== undefined && field.score >= MINIMUM_SCORE && field.confidence >= MINIMUM_CONFIDENCE;
}

export function isValidField(photo: Photo, field: Field | undefined, quantity: Quantity): field is Field {
  return (
    field !== undefined &&
    isConfident(field) &&
    field.score - field.rivalScore >= MINIMUM_SCORE_MARGIN &&
    isValidValue(field.text, quantity) &&
    !canBeTruncated(photo, field, quantity)
  );
}

/** Seven-segment digits also form numbers upside down, so the objects must agree on the reading direction. */
export function hasOneDirection(fields: Fields): boolean {
  const angles = Object.values(fields)
    .filter(({ score }) => score >= MINIMUM_SCORE)
    .map(({ angle }) => angle);
  return angles.every((angle) => Math.cos(angle - angles[0]) >= Math.cos(MAXIMUM_ANGLE_DIFFERENCE));
}

/** Returns whether a main number was read confidently, whether or not it is part of a valid reading. */
export function hasLegibleNumber({ glucose, systolic, diastolic }: Fields): boolean {
  return [glucose, systolic, diastolic].some(isConfident);
}

/** Returns whether two passes confidently read different texts for the same label. */
export function hasContradiction(first: Fields, second: Fields): boolean {
  return Object.values(first).some((field) => {
    const other = second[field.label];
    return isConfident(field) && isConfident(other) && field.text !== other?.text;
  });
}
