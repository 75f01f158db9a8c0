import type { Random } from '../../random.js';
import { computeUnion, expandRectangle } from '../geometry.js';
import { createLine, sampleIcon } from '../glyphs/icons.js';
import type { Typeface } from '../glyphs/typeface.js';
import { createElement, getInkBounds } from '../sprite.js';
import { ERROR_TEXTS, PULSE_UNITS, ROW_CAPTIONS, sampleClockText } from '../vocabulary.js';
import { addClutter, addGauge, addStatusLine } from './clutter.js';
import { addWithin, type Layout } from './layout.js';
import { arrangePressureRows } from './pressure-rows.js';
import { samplePressureTexts } from './values.js';

function addPressureCaptions(random: Random, typeface: Typeface, layout: Layout): void {
  const captions = random.pickItem(ROW_CAPTIONS);
  const units = ['mmHg', 'mmHg', random.pickItem(PULSE_UNITS)];
  const position = random.pickWeighted({ housing: 6, left: 1.2, right: 1.5, none: 0.8 });
  const height = random.nextFloat(8, 19);
  const hasUnits = random.nextBoolean(0.8);
  const bounds = computeUnion(layout.rows);
  layout.rows.forEach((row, index) => {
    const lines = hasUnits ? [captions[index], units[index]] : [captions[index]];
    const isBesideOtherRow = layout.rows.some(
      (other) => other !== row && other.y < row.y + row.height && row.y < other.y + other.height,
    );
    const isIsolated = isBesideOtherRow && (index === 2 || layout.rows[1].y < 100);
    if (position === 'housing' && !isIsolated) {
      layout.housingCaptions.push({ row, lines });
      return;
    }
    if (position === 'none') return;
    if (isIsolated)
      return addWithin(random, layout, typeface.createWord(lines[0], height), {
        x: row.x,
        y: row.y - height - 7,
        width: row.width,
        height,
      });
    lines.forEach((line, lineIndex) => {
      const sprite = typeface.createWord(line, height * (lineIndex ? 0.75 : 1));
      const x = position === 'left' ? bounds.x - sprite.width - 14 : row.x + row.width + 6;
      addWithin(random, layout, sprite, {
        x,
        y: row.y + row.height * 0.15 + lineIndex * (height + 6),
        width: sprite.width + 8,
        height: sprite.height + 2,
      });
    });
  });
}

function addPulseNeighbors(random: Random, typeface: Typeface, layout: Layout): void {
  const [, diastolic, pulse] = layout.rows;
  const bounds = computeUnion(layout.rows);
  if (random.nextBoolean(0.55)) {
    const size = random.nextFloat(14, 34);
    addWithin(
      random,
      layout,
      sampleIcon(random, size, 'heart'),
      expandRectangle(pulse, size + 20, 0, random.pickItem([0, size + 10]), 0),
    );
  }
  if (pulse.y > diastolic.y + diastolic.height && random.nextBoolean(0.45)) {
    // A memory index or a clock shares the pulse line on many monitors.
    const text = random.nextBoolean()
      ? sampleClockText(random)
      : String(random.nextInteger(1, random.pickItem([2, 30, 99])));
    const sprite = typeface.createNumber(
      text,
      Math.min(46, pulse.height * random.nextFloat(0.35, text.includes(':') ? 0.9 : 0.75)),
      true,
    );
    const isRightOfPulse = pulse.x + pulse.width < -30;
    const right = isRightOfPulse ? pulse.x + pulse.width + sprite.width + 50 : getInkBounds(pulse).x - 12;
    const left = isRightOfPulse
      ? pulse.x + pulse.width + 14
      : Math.min(bounds.x - 30, right - sprite.width - 25);
    addWithin(
      random,
      layout,
      sprite,
      { x: left, y: pulse.y, width: right - left, height: pulse.height + 4 },
      { label: 'other', text: text.trim() },
    );
  }
}

function addUnitsBelowRows(random: Random, typeface: Typeface, layout: Layout): void {
  for (const row of layout.rows.slice(0, 2)) {
    if (!random.nextBoolean(0.2)) continue;
    // Annotated so that the reader learns not to take it for mmol/L.
    addWithin(
      random,
      layout,
      typeface.createWord('mmHg', random.nextFloat(8, 17)),
      { ...row, y: row.y + row.height + 4, height: 20 },
      { label: 'other', text: '' },
    );
  }
}

function addRowSeparators(random: Random, layout: Layout): void {
  const [systolic, diastolic, pulse] = layout.rows;
  const bounds = computeUnion(layout.rows);
  for (const [upper, lower, probability] of [
    [systolic, diastolic, 0.12],
    [diastolic, pulse, 0.25],
  ] as const) {
    if (!lower || lower.y < upper.y + upper.height || !random.nextBoolean(probability)) continue;
    layout.elements.push(
      createElement(
        createLine(bounds.width, random.nextFloat(1, 3)),
        bounds.x,
        (upper.y + upper.height + lower.y) / 2 - 1,
      ),
    );
  }
}

/** Samples a blood-pressure display. With `isNegative`, it shows an error, a segment test or no reading. */
export function samplePressureLayout(random: Random, typeface: Typeface, isNegative: boolean): Layout {
  const error = random.pickItem(ERROR_TEXTS);
  const negativeTexts = random.pickItem([
    ['888', '888', '888'],
    ['288', '188', '188'],
    [error, ' ', ' '],
    [' ', error, ' '],
    [' ', ' ', ' '],
    ['---', ' --', ' --'],
    [' ', '0', ' '],
  ]);
  const rows = arrangePressureRows(
    random,
    typeface,
    isNegative ? negativeTexts : samplePressureTexts(random),
  );
  if (isNegative)
    for (const row of rows)
      row.annotation = row.annotation?.text ? { ...row.annotation, label: 'other' } : undefined;
  const layout: Layout = { rows, elements: [...rows], housingCaptions: [] };
  const [, diastolic, pulse] = rows;
  if (pulse) addPulseNeighbors(random, typeface, layout);
  const pulseGap = pulse ? pulse.y - diastolic.y - diastolic.height : 0;
  if (pulseGap > 30 && random.nextBoolean(0.35))
    layout.divider = { y: pulse.y - pulseGap + 10, height: pulseGap - 20 };
  addPressureCaptions(random, typeface, layout);
  addUnitsBelowRows(random, typeface, layout);
  addRowSeparators(random, layout);
  if (random.nextBoolean(0.4)) addGauge(random, layout);
  if (random.nextBoolean(0.6))
    addStatusLine(
      random,
      typeface,
      layout,
      random.nextFloat(16, Math.min(50, pulse ? pulse.height * 0.8 : 50)),
      random.nextBoolean(pulse ? 0.7 : 0.4),
    );
  addClutter(random, typeface, layout);
  return layout;
}
