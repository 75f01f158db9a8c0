import { measurementSchema } from './measurement';
import { NUMBER_FIELDS_BY_KIND, type PressureField } from './numberInput';
import { isInRange, VALUE_RANGES } from './ranges';
import { type ConcentrationUnit, toStoredGlucose } from './units';

type PressureValues = Record<PressureField, number | null>;

export type RecognizedValues =
  ({ kind: 'bp' } & PressureValues) | { kind: 'glucose'; glucoseMgdl: number; unit: ConcentrationUnit };

interface ParsedLine {
  text: string;
  numbers: number[];
  /** The numbers that are printed with a decimal separator, `6.0` included. */
  decimals: number[];
  /** The pressure labels, in their order on the line. */
  fields: PressureField[];
}

const LABEL_PATTERNS: Record<PressureField, RegExp> = {
  systolic: /\bsys|\bsbp|收[缩縮]|高[压壓]|最高/,
  diastolic: /\bdia(?!b)|\bdbp|舒[张張]|低[压壓]|最低/,
  pulse: /\bpul|\b[hp]r(?![a-z])|heart|bpm|\/ ?(min|分)|[脉脈]|心[率跳]/,
};
const UNIT_PATTERNS = { mmol: /mmol|毫摩|毫莫/, mgdl: /mg ?\/? ?dl|毫克/ };
const PRESSURE_UNIT_PATTERN = /mm ?hg|kpa|汞柱/;
const GLUCOSE_LABEL_PATTERN = /\bglu|血糖/;

const DAY = String.raw`(?:3[01]|[0-2]?\d)`;
const IGNORED_PATTERNS = [
  /\b\d{4}[-/.]\d{1,2}[-/.]\d{1,2}\b/g,
  /\b\d{1,2}:\d{2}(:\d{2})?/g,
  new RegExp(String.raw`\b${DAY}[-/]${DAY}(?:[-/]\d{2,4})?\b`, 'g'),
  new RegExp(String.raw`\b${DAY}\.${DAY}\.\d{2,4}\b`, 'g'),
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? ?\d{1,2}\b/g,
  /\d+ ?[年月日时時]/g,
  // Quantities that the app does not read from a photo.
  /[\d.,]+ ?(%|°|kpa|kg)/g,
];

/** Without a printed unit, a decimal below this is in mmol/L. */
const MMOL_LIMIT = 35;
const PLAUSIBLE_PRESSURE_RANGE = { min: VALUE_RANGES.diastolic.min, max: VALUE_RANGES.systolic.max };

function parseLine(line: string): ParsedLine {
  const text = line.normalize('NFKC').toLowerCase();
  const valueText = IGNORED_PATTERNS.reduce((remainder, pattern) => remainder.replace(pattern, ' '), text);
  const tokens = (valueText.match(/\d+([.,]\d+)*/g) ?? []).map((token) => token.replace(',', '.'));
  const findLabel = (field: PressureField): number => text.search(LABEL_PATTERNS[field]);
  return {
    text,
    numbers: tokens.map(Number),
    decimals: tokens.filter((token) => token.includes('.')).map(Number),
    fields: NUMBER_FIELDS_BY_KIND.bp
      .filter((field) => findLabel(field) >= 0)
      .sort((first, second) => findLabel(first) - findLabel(second)),
  };
}

/** Takes the three largest plausible numbers in line order, or in descending order if that is invalid. */
function readUnlabelledPressure(numbers: number[], valueCount: 2 | 3): PressureValues | null {
  const descending = numbers
    .map((value, index) => ({ value, index }))
    .filter(({ value }) => Number.isInteger(value) && isInRange(value, PLAUSIBLE_PRESSURE_RANGE))
    .sort((first, second) => second.value - first.value)
    .slice(0, valueCount);
  const inLineOrder = [...descending].sort((first, second) => first.index - second.index);
  for (const candidates of [inLineOrder, descending]) {
    const [systolic = null, diastolic = null, pulse = null] = candidates.map(({ value }) => value);
    const values = { systolic, diastolic, pulse };
    if (measurementSchema.safeParse({ kind: 'bp', ...values, arm: null, posture: null }).success)
      return values;
  }
  return null;
}

/** Pairs labels with numbers on the same line, then those on separate lines if they are equally many. */
function pairLabels(lines: ParsedLine[]): { pairs: Map<PressureField, number | undefined>; rest: number[] } {
  const isPaired = ({ fields, numbers }: ParsedLine): boolean => fields.length === numbers.length;
  const pairs = new Map(
    lines
      .filter(isPaired)
      .flatMap(({ fields, numbers }) => fields.map((field, index) => [field, numbers[index]] as const)),
  );
  const otherLines = lines.filter((line) => !isPaired(line));
  const fields = [...new Set(otherLines.flatMap((line) => line.fields))].filter((field) => !pairs.has(field));
  const rest = otherLines.flatMap(({ numbers }) => numbers);
  if (fields.length !== rest.length) return { pairs, rest };
  fields.forEach((field, index) => pairs.set(field, rest[index]));
  return { pairs, rest: [] };
}

function readPressure(lines: ParsedLine[]): PressureValues | null {
  const { pairs, rest } = pairLabels(lines);
  function readLabelled(field: PressureField): number | null {
    const value = pairs.get(field) ?? NaN;
    return Number.isInteger(value) && isInRange(value, VALUE_RANGES[field]) ? value : null;
  }

  const pulse = readLabelled('pulse');
  if (!pairs.has('systolic') && !pairs.has('diastolic')) {
    const values = readUnlabelledPressure(rest, pairs.has('pulse') ? 2 : 3);
    return values && { ...values, pulse: pulse ?? values.pulse };
  }
  const systolic = readLabelled('systolic');
  const diastolic = readLabelled('diastolic');
  if (systolic === null && diastolic === null) return null;
  if (systolic !== null && diastolic !== null && systolic <= diastolic) return null;
  return { systolic, diastolic, pulse };
}

/** Returns the one number that is a valid glucose in `unit`. Several are ambiguous, and give none. */
function selectGlucose(numbers: number[], unit: ConcentrationUnit): RecognizedValues | null {
  const [glucoseMgdl, ...otherValues] = numbers
    .map((value) => toStoredGlucose(value, unit, null))
    .filter((mgdl) => isInRange(mgdl, VALUE_RANGES.glucoseMgdl));
  return glucoseMgdl === undefined || otherValues.length > 0 ? null : { kind: 'glucose', glucoseMgdl, unit };
}

function readGlucose(lines: ParsedLine[], printedUnit: ConcentrationUnit): RecognizedValues | null {
  const unitLines = lines.filter(({ text }) => UNIT_PATTERNS[printedUnit].test(text));
  const numbersBesideUnit = unitLines.flatMap(({ numbers }) => numbers);
  const candidates =
    numbersBesideUnit.length > 0 ? numbersBesideUnit : lines.flatMap(({ numbers }) => numbers);
  return selectGlucose(candidates, printedUnit);
}

/** Returns the values that the lines of a recognized photo hold, or `null` if none is valid. */
export function parseRecognitionLines(rawLines: string[]): RecognizedValues | null {
  const lines = rawLines.map(parseLine);
  const contains = (pattern: RegExp): boolean => lines.some(({ text }) => pattern.test(text));
  const isMonitor = contains(PRESSURE_UNIT_PATTERN) || lines.some(({ fields }) => fields.length > 0);
  const isMeter = contains(GLUCOSE_LABEL_PATTERN) || Object.values(UNIT_PATTERNS).some(contains);

  const pressure = isMonitor || !isMeter ? readPressure(lines) : null;
  if (pressure !== null) return { kind: 'bp', ...pressure };
  if (isMonitor && !isMeter) return null;

  const hasMmol = contains(UNIT_PATTERNS.mmol);
  if (hasMmol !== contains(UNIT_PATTERNS.mgdl)) return readGlucose(lines, hasMmol ? 'mmol' : 'mgdl');
  const smallDecimals = lines.flatMap(({ decimals }) => decimals).filter((value) => value < MMOL_LIMIT);
  if (smallDecimals.length > 0) return selectGlucose(smallDecimals, 'mmol');
  // A lone whole number could be anything, unless the display says that it is a meter's.
  const largeNumbers = lines.flatMap(({ numbers }) => numbers).filter((value) => value >= MMOL_LIMIT);
  return isMeter ? selectGlucose(largeNumbers, 'mgdl') : null;
}
