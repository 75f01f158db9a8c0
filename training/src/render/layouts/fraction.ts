import type { Random } from '../../random.js';
import { computeUnion } from '../geometry.js';
import { createFramedSprite, sampleIcon } from '../glyphs/icons.js';
import type { Typeface } from '../glyphs/typeface.js';
import { type Annotation, createElement, type Sprite } from '../sprite.js';
import { PULSE_UNITS, ROW_CAPTIONS, sampleStatusText } from '../vocabulary.js';
import type { Layout } from './layout.js';
import { samplePressureTexts } from './values.js';

/** Samples a compact display or an app screen that shows "128/84" with the pulse beside or below it. */
export function sampleFractionLayout(random: Random, typeface: Typeface): Layout {
  const layout: Layout = { rows: [], elements: [], housingCaptions: [] };
  const [systolic, diastolic, pulse] = samplePressureTexts(random);
  const slashGap = random.nextLogUniform(1, 25);
  let [x, y] = [0, 0];
  const appendSprite = (sprite: Sprite, gap: number, annotation?: Annotation): void => {
    const element = createElement(sprite, x, y + 100 - sprite.height, annotation);
    layout.elements.push(element);
    if (annotation) layout.rows.push(element);
    x += sprite.width + gap;
  };
  appendSprite(typeface.createNumber(systolic, 100), slashGap, { label: 'systolic', text: systolic });
  appendSprite(typeface.createWord('/', 100), slashGap);
  appendSprite(typeface.createNumber(diastolic, 100), 20, { label: 'diastolic', text: diastolic });
  if (random.nextBoolean(0.35)) appendSprite(typeface.createWord('mmHg', random.nextFloat(22, 50)), 20);
  if (random.nextBoolean(0.55)) x += random.nextFloat(20, 170);
  else [x, y] = [random.nextFloat(0, x / 2), random.nextFloat(105, 190)];
  const pulseHeight = random.nextBoolean() ? 100 : random.nextFloat(50, 100);
  if (random.nextBoolean(0.9)) {
    const caption = random.pickItem(ROW_CAPTIONS)[2];
    const marker = random.nextBoolean(0.7)
      ? sampleIcon(random, pulseHeight * random.nextFloat(0.6, 1), 'heart')
      : typeface.createWord(caption, pulseHeight * 0.5);
    appendSprite(marker, random.nextFloat(12, 55));
    appendSprite(typeface.createNumber(pulse, pulseHeight), 15, { label: 'pulse', text: pulse });
    if (random.nextBoolean(0.3))
      appendSprite(typeface.createWord(random.pickItem(PULSE_UNITS), pulseHeight * 0.4), 0);
  }
  for (const isAbove of [true, false]) {
    if (!random.nextBoolean(0.7)) continue;
    const bounds = computeUnion(layout.elements);
    const [height, gap] = [random.nextFloat(35, 85), random.nextFloat(25, 100)];
    let cursor = random.nextFloat(-30, 40);
    while (cursor < bounds.width - 120) {
      const text = sampleStatusText(random);
      const word = typeface.createWord(text, height);
      const sprite = /^[A-Z]+$/.test(text) && random.nextBoolean() ? createFramedSprite(word, 8) : word;
      layout.elements.push(
        createElement(
          sprite,
          cursor,
          isAbove ? bounds.y - gap - sprite.height : bounds.y + bounds.height + gap,
        ),
      );
      cursor += sprite.width + random.nextFloat(35, 110);
    }
  }
  return layout;
}
