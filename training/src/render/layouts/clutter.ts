import type { Random } from '../../random.js';
import { computeUnion, expandRectangle } from '../geometry.js';
import { createFramedSprite, createLine, sampleGauge, sampleIcon } from '../glyphs/icons.js';
import type { Typeface } from '../glyphs/typeface.js';
import { createElement, type Sprite } from '../sprite.js';
import { sampleClockText, sampleDateText, STATUS_WORDS } from '../vocabulary.js';
import { addWithin, type Layout } from './layout.js';

/** Adds a line with a clock and a date above or below the existing content. */
export function addStatusLine(
  random: Random,
  typeface: Typeface,
  layout: Layout,
  height: number,
  isAbove: boolean,
): void {
  const bounds = computeUnion(layout.elements);
  const gap = random.nextFloat(6, 24);
  const y = isAbove ? bounds.y - gap - height : bounds.y + bounds.height + gap;
  const [clock, date] = [sampleClockText(random), sampleDateText(random)];
  const counter = String(random.nextInteger(1, 99));
  const texts = random.pickItem([
    [clock, date],
    [date, clock],
    [date, clock],
    [clock],
    [clock],
    [date],
    [counter, clock],
    height < 30 ? [counter] : [clock],
  ]);
  const sprites = texts.map((text) => typeface.createNumber(text, height, true));
  const contentWidth = sprites.reduce((sum, sprite) => sum + sprite.width + height * 0.7, -height * 0.7);
  const slack = bounds.width - contentWidth;
  let x = bounds.x + slack * random.nextFloat(0, sprites.length > 1 ? 0.4 : 1);
  sprites.forEach((sprite, index) => {
    layout.elements.push(createElement(sprite, x, y, { label: 'other', text: texts[index].trim() }));
    x += sprite.width + height * 0.7 + Math.max(0, slack * 0.6);
  });
  if (random.nextBoolean(0.3))
    layout.elements.push(
      createElement(
        createLine(bounds.width, random.nextFloat(1, 3)),
        bounds.x,
        isAbove ? bounds.y - gap / 2 : y - gap / 2,
      ),
    );
}

export function addClutter(random: Random, typeface: Typeface, layout: Layout): void {
  const area = expandRectangle(
    computeUnion(layout.elements),
    random.nextFloat(0, 45),
    random.nextFloat(0, 12),
    random.nextFloat(0, 40) * random.nextInteger(0, 1),
    random.nextFloat(0, 12),
  );
  for (let count = random.nextInteger(0, 7); count > 0; count--) {
    const createWord = (): Sprite =>
      typeface.createWord(random.pickItem(STATUS_WORDS), random.nextFloat(7, 18));
    const kind = random.pickWeighted({ icon: 5, word: 3, framedWord: 1.5, scaleNumber: 1 });
    if (kind === 'scaleNumber') {
      addWithin(
        random,
        layout,
        typeface.createWord(String(random.nextInteger(16, 36) * 5), random.nextFloat(7, 13)),
        area,
      );
      continue;
    }
    const sprite =
      kind === 'icon'
        ? sampleIcon(random, random.nextFloat(13, 38))
        : kind === 'word'
          ? createWord()
          : createFramedSprite(createWord(), random.nextFloat(0, 12));
    addWithin(random, layout, sprite, area);
  }
}

export function addGauge(random: Random, layout: Layout): void {
  const bounds = computeUnion(layout.elements);
  const [thickness, gap] = [random.nextFloat(5, 24), random.nextLogUniform(4, 24)];
  const side = random.pickWeighted({ left: 5, right: 3, bottom: 1 });
  if (side === 'bottom') {
    layout.elements.push(
      createElement(sampleGauge(random, bounds.width, thickness), bounds.x, bounds.y + bounds.height + gap),
    );
    return;
  }
  const height = bounds.height * random.nextFloat(0.25, 1);
  const x = side === 'left' ? bounds.x - gap - thickness : bounds.x + bounds.width + gap;
  layout.elements.push(
    createElement(
      sampleGauge(random, thickness, height),
      x,
      bounds.y + random.nextFloat() * (bounds.height - height),
    ),
  );
}
