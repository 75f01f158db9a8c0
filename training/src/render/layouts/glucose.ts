import type { Random } from '../../random.js';
import { computeUnion } from '../geometry.js';
import { createStackedSprite } from '../glyphs/text.js';
import type { Typeface } from '../glyphs/typeface.js';
import { type Annotation, createElement } from '../sprite.js';
import {
  ERROR_TEXTS,
  OTHER_UNITS,
  sampleClockText,
  sampleInstrumentText,
  UNIT_SPELLINGS,
  UNIT_SYMBOLS,
} from '../vocabulary.js';
import { addClutter, addGauge, addStatusLine } from './clutter.js';
import type { Layout } from './layout.js';
import { sampleGlucose } from './values.js';

/** Adds the unit beside the number or on the housing, and returns the gap between them. */
function addUnit(
  random: Random,
  typeface: Typeface,
  layout: Layout,
  unitText: string,
  unitAnnotation: Annotation,
  isNegative: boolean,
): number {
  const [row] = layout.rows;
  const unitHeight =
    unitAnnotation.label === 'unit' ? random.nextLogUniform(6, 25) : random.nextFloat(10, 42);
  const [numerator, denominator] = unitText.split('/');
  const unit =
    denominator && random.nextBoolean(0.12)
      ? createStackedSprite(
          typeface.createWord(numerator, unitHeight * 0.8),
          typeface.createWord(denominator, unitHeight * 0.8),
          random.nextBoolean(0.8),
        )
      : typeface.createWord(unitText, unitHeight);
  const gap = random.nextLogUniform(4, 36);
  const position = random.pickWeighted({
    below: 5,
    above: 1.5,
    right: 2.5,
    housing: 0.8,
    none: isNegative ? 1 : 0.15,
  });
  const unitX = (row.width - unit.width) * random.pickItem([1, 1, 0.5, random.nextFloat(-0.1, 1.35)]);
  if (position === 'housing')
    layout.housingCaptions.push({ row, lines: [unitText], annotation: unitAnnotation });
  else if (position === 'right')
    layout.elements.push(
      createElement(
        unit,
        row.width + gap,
        (100 - unit.height) * random.pickItem([1, 1, random.nextFloat()]),
        unitAnnotation,
      ),
    );
  else if (position !== 'none')
    layout.elements.push(
      createElement(unit, unitX, position === 'below' ? 100 + gap : -gap - unit.height, unitAnnotation),
    );
  return gap;
}

/** Thermometers, hygrometers and oximeters show a second large number. */
function addSecondNumber(random: Random, typeface: Typeface, layout: Layout, gap: number): void {
  const [row] = layout.rows;
  const secondText = sampleInstrumentText(random);
  const second = typeface.createNumber(secondText, random.nextFloat(60, 100));
  const bounds = computeUnion(layout.elements);
  const [x, y] = random.nextBoolean(0.7)
    ? [row.width - second.width, bounds.y + bounds.height + gap]
    : [bounds.x + bounds.width + 25, 0];
  layout.elements.push(createElement(second, x, y, { label: 'other', text: secondText }));
  layout.elements.push(
    createElement(
      typeface.createWord(random.pickItem(OTHER_UNITS), random.nextFloat(16, 40)),
      x + second.width + 8,
      y + random.nextFloat(0, 40),
    ),
  );
}

/** Samples a glucose display. With `isNegative`, it shows an error, a clock or another instrument's value. */
export function sampleGlucoseLayout(random: Random, typeface: Typeface, isNegative: boolean): Layout {
  const glucose = sampleGlucose(random);
  let text = glucose.text;
  let unitText = random.pickItem(UNIT_SPELLINGS[glucose.unit]);
  let unitAnnotation: Annotation = { label: 'unit', text: UNIT_SYMBOLS[glucose.unit] };
  const negativeKind = isNegative
    ? random.pickWeighted({ error: 2, clock: 1.5, otherInstrument: 5 })
    : undefined;
  if (negativeKind === 'error') text = random.pickItem([...ERROR_TEXTS, '888', '88.8', '888']);
  else if (negativeKind) {
    text = negativeKind === 'clock' ? sampleClockText(random) : sampleInstrumentText(random);
    unitText = random.pickItem(negativeKind === 'clock' ? ['AM', 'PM'] : OTHER_UNITS);
    unitAnnotation = { label: 'other', text: '' };
  }
  const sprite = typeface.createNumber(
    text.padStart(text.includes('.') ? 4 : 3),
    100,
    random.nextBoolean(0.1),
  );
  const row = createElement(sprite, 0, 0, { label: isNegative ? 'other' : 'glucose', text: text.trim() });
  const layout: Layout = { rows: [row], elements: [row], housingCaptions: [] };
  const gap = addUnit(random, typeface, layout, unitText, unitAnnotation, isNegative);
  if (negativeKind === 'otherInstrument' && random.nextBoolean(0.4))
    addSecondNumber(random, typeface, layout, gap);
  const isStatusAbove = random.nextBoolean(0.6);
  if (random.nextBoolean(0.8))
    addStatusLine(random, typeface, layout, random.nextFloat(13, 38), isStatusAbove);
  if (random.nextBoolean(0.12))
    addStatusLine(random, typeface, layout, random.nextFloat(13, 30), !isStatusAbove);
  if (random.nextBoolean(0.15)) addGauge(random, layout);
  addClutter(random, typeface, layout);
  return layout;
}
