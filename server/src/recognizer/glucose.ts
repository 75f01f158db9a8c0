import { type Field, type Fields, isValidField } from './fields.js';
import type { Photo } from './photo.js';
import type { CaptionScores } from './spotter.js';

const MINIMUM_UNIT_CONFIDENCE = 0.6;
/** The reader can take another caption with a slash, such as START / STOP, for mg/dL. The locator doubts those. */
const MINIMUM_MILLIGRAM_UNIT_SCORE = 0.8;
const MAXIMUM_ANALYTE_SCORE = 0.6;
const CERTAIN_ANALYTE_SCORE = 0.75;
const MAXIMUM_INSTRUMENT_SCORE = 0.5;
const LEGIBLE_MILLIMOLAR_SCORE = 0.8;

/** The evidence that lets a blurred label count as mmol/L. */
const BLURRED_UNIT = {
  minimumNumberConfidence: 0.95,
  minimumNumberScore: 0.75,
  minimumUnitScore: 0.4,
  /** "mmol/L" is about four times as wide as it is tall; °C, kg and % are nearly square. */
  minimumAspectRatio: 2.8,
  minimumMillimolarScore: 0.05,
  /** From this value up, the number could be a room temperature. */
  valueLimit: 19,
};

/** The printed unit must agree with this one, so a lost point cannot turn 6.1 mmol/L into 61 mg/dL. */
function getImpliedUnit(glucose: Field): 'mmol/L' | 'mg/dL' {
  return glucose.text.includes('.') ? 'mmol/L' : 'mg/dL';
}

function hasLegibleUnit(glucose: Field, unit: Field): boolean {
  if (unit.text === 'mg/dL' && unit.score < MINIMUM_MILLIGRAM_UNIT_SCORE) return false;
  return unit.text === getImpliedUnit(glucose) && unit.confidence >= MINIMUM_UNIT_CONFIDENCE;
}

function hasBlurredMillimolarUnit(glucose: Field, unit: Field): boolean {
  return (
    getImpliedUnit(glucose) === 'mmol/L' &&
    glucose.confidence >= BLURRED_UNIT.minimumNumberConfidence &&
    glucose.score >= BLURRED_UNIT.minimumNumberScore &&
    unit.text !== 'mg/dL' &&
    unit.confidence < MINIMUM_UNIT_CONFIDENCE &&
    unit.score >= BLURRED_UNIT.minimumUnitScore &&
    unit.width / unit.height >= BLURRED_UNIT.minimumAspectRatio
  );
}

/** Returns the reply line, or [] when a check fails. The line holds only if `isGlucoseConfirmed` agrees. */
export function formatGlucoseLines(photo: Photo, { glucose, unit }: Fields): string[] {
  if (!glucose || !unit || !isValidField(photo, glucose, getImpliedUnit(glucose))) return [];
  const hasUnit = hasLegibleUnit(glucose, unit) || hasBlurredMillimolarUnit(glucose, unit);
  return hasUnit ? [`${glucose.text} ${getImpliedUnit(glucose)}`] : [];
}

/** Returns whether the captions around `glucose` rule out another analyte and another instrument. */
export function isGlucoseConfirmed(glucose: Field, unit: Field, captions: CaptionScores): boolean {
  if (captions.analyte > MAXIMUM_ANALYTE_SCORE) return false;
  // Some glucose meters also show the temperature, so a certain unit outweighs an instrument caption.
  if (getImpliedUnit(glucose) === 'mg/dL' || captions.millimolar >= LEGIBLE_MILLIMOLAR_SCORE) return true;
  if (captions.instrument > MAXIMUM_INSTRUMENT_SCORE) return false;
  if (hasLegibleUnit(glucose, unit)) return true;
  return (
    captions.millimolar >= BLURRED_UNIT.minimumMillimolarScore &&
    Number(glucose.text) < BLURRED_UNIT.valueLimit
  );
}

/** The test of a second, closer view, which finds small captions that the first one missed. */
export function hasCertainAnalyte(captions: CaptionScores): boolean {
  return captions.analyte >= CERTAIN_ANALYTE_SCORE;
}
