import type { Random } from '../../random.js';
import type { Typeface } from '../glyphs/typeface.js';
import { type Annotation, createElement, type Label } from '../sprite.js';
import { PULSE_UNITS, ROW_CAPTIONS, UNIT_SPELLINGS, UNIT_SYMBOLS } from '../vocabulary.js';
import type { Layout } from './layout.js';
import { PRESSURE_LABELS, sampleGlucose, samplePressureTexts } from './values.js';

/** Samples plain text lines such as "SYS 128" or "6.1 mmol/L". */
export function samplePrintedLayout(random: Random, typeface: Typeface): Layout {
  const layout: Layout = { rows: [], elements: [], housingCaptions: [] };
  const wordHeight = random.nextBoolean(0.6) ? 100 : random.nextFloat(30, 100);
  const [space, lineHeight] = [random.nextFloat(28, 70), random.nextLogUniform(130, 260)];
  let [x, y] = [0, 0];
  const appendWord = (text: string, annotation?: Annotation): void => {
    const sprite = typeface.createWord(text, wordHeight);
    layout.elements.push(createElement(sprite, x, y + 100 - wordHeight, annotation));
    x += sprite.width + space;
  };
  const appendNumber = (text: string, label: Label): void => {
    const row = createElement(typeface.createNumber(text, 100), x, y, { label, text });
    layout.elements.push(row);
    layout.rows.push(row);
    x += row.width + space;
  };
  const format = random.pickWeighted({ lines: 5, singleLine: 0.7, glucose: 4 });
  if (format === 'glucose') {
    const { text, unit } = sampleGlucose(random);
    if (random.nextBoolean(0.3)) appendWord(random.pickItem(['GLU', 'Glucose', '血糖']));
    appendNumber(text, 'glucose');
    if (random.nextBoolean(0.25)) [x, y] = [0, lineHeight];
    appendWord(random.pickItem(UNIT_SPELLINGS[unit]), {
      label: 'unit',
      text: UNIT_SYMBOLS[unit],
    });
    return layout;
  }
  const captions = random.pickItem(ROW_CAPTIONS);
  const [hasCaptions, hasUnits, isTabular, hasColon] = [0.92, 0.25, 0.3, 0.15].map((probability) =>
    random.nextBoolean(probability),
  );
  const columnX =
    Math.max(...captions.map((caption) => typeface.createWord(`${caption}:`, wordHeight).width)) + space;
  samplePressureTexts(random).forEach((text, index) => {
    if (hasCaptions) appendWord(captions[index] + (hasColon ? ':' : ''));
    if (format === 'lines' && hasCaptions && isTabular) x = columnX;
    appendNumber(text, PRESSURE_LABELS[index]);
    if (hasUnits) appendWord(index < 2 ? 'mmHg' : random.pickItem(PULSE_UNITS));
    if (format !== 'singleLine') [x, y] = [0, y + lineHeight];
  });
  return layout;
}
