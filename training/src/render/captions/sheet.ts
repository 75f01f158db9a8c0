import type { Random } from '../../random.js';
import { drawBackground } from '../background.js';
import { formatColor } from '../colors.js';
import type { Context, Rectangle } from '../geometry.js';
import { createFramedSprite, createInvertedSprite, sampleGauge, sampleIcon } from '../glyphs/icons.js';
import { sampleTypeface, type Typeface } from '../glyphs/typeface.js';
import { addWithin, type Layout } from '../layouts/layout.js';
import { createLabels, drawScene, type SceneLabels } from '../scene.js';
import { drawScreen, samplePalette } from '../screen.js';
import type { Annotation, Sprite } from '../sprite.js';
import { sampleClockText, sampleDateText, sampleInstrumentText, UNIT_SPELLINGS } from '../vocabulary.js';
import { sampleAnalyteCaption, sampleInstrumentCaption, sampleNeutralText } from './vocabulary.js';

const ITEM_COUNT = 120;
const MAXIMUM_WORD_WIDTH = 170;
/** Words that a seven-segment display can spell. */
const SEGMENT_WORD = /^(CHOL|CHO|CHL|UA|LAC|HI|LO|AC|PC)$/;

function sampleWord(random: Random, typeface: Typeface, text: string, inverseColor: string): Sprite {
  const height = random.nextLogUniform(9, text.length > 5 ? 24 : 34);
  if (SEGMENT_WORD.test(text) && random.nextBoolean(0.15)) return typeface.createNumber(text, height * 1.3);
  const word = typeface.createWord(text, height);
  const fitted =
    word.width > MAXIMUM_WORD_WIDTH
      ? typeface.createWord(text, (height * MAXIMUM_WORD_WIDTH) / word.width)
      : word;
  const style = random.pickWeighted({ plain: 7, framed: 1.3, inverted: 1.7 });
  if (style === 'plain') return fitted;
  const radius = random.nextFloat(0, height * 0.7);
  return style === 'framed'
    ? createFramedSprite(fitted, radius)
    : createInvertedSprite(fitted, radius, inverseColor);
}

function sampleItem(random: Random, inverseColor: string): { sprite: Sprite; annotation?: Annotation } {
  const typeface = sampleTypeface(random, random.pickWeighted({ segment: 7, font: 1.5, rasterized: 1.5 }));
  const createCaption = (
    label: Annotation['label'],
    text: string,
  ): { sprite: Sprite; annotation: Annotation } => ({
    sprite: sampleWord(random, typeface, text, inverseColor),
    annotation: { label, text: text.toUpperCase() },
  });
  const samplers = {
    analyte: () => createCaption('analyte', sampleAnalyteCaption(random)),
    instrument: () => createCaption('instrument', sampleInstrumentCaption(random)),
    millimolar: () => createCaption('millimolar', random.pickItem(UNIT_SPELLINGS['mmol/L'])),
    neutral: () => createCaption('other', sampleNeutralText(random)),
    clock: () => ({
      sprite: typeface.createNumber(
        random.pickItem([sampleClockText, sampleDateText])(random),
        random.nextLogUniform(12, 42),
      ),
    }),
    icon: () => ({ sprite: sampleIcon(random, random.nextFloat(10, 38)) }),
    gauge: () => ({ sprite: sampleGauge(random, random.nextFloat(5, 70), random.nextFloat(5, 50)) }),
  };
  const weights = { analyte: 17, instrument: 9, millimolar: 6, neutral: 48, clock: 9, icon: 8, gauge: 3 };
  return samplers[random.pickWeighted(weights)]();
}

/** Draws a panel of `size` pixels that is filled with captions, among the other elements of a display. */
function drawCaptionSheet(context: Context, random: Random, size: number): SceneLabels {
  const panel: Rectangle = { x: 2, y: 2, width: size - 4, height: size - 4 };
  const palette = samplePalette(
    random,
    random.pickWeighted({ reflective: 55, backlit: 12, emissive: 23, paper: 10 }),
  );
  const layout: Layout = { rows: [], elements: [], housingCaptions: [] };
  for (let count = random.nextInteger(1, 3); count > 0; count--) {
    const typeface = sampleTypeface(
      random,
      random.pickWeighted({ segment: 7, font: 1.5, rasterized: 1, matrix: 0.5 }),
    );
    addWithin(
      random,
      layout,
      typeface.createNumber(sampleInstrumentText(random), random.nextFloat(60, 110)),
      panel,
    );
  }
  if (random.nextBoolean(0.3)) {
    // On printed pages and app screens, words can be as large as the number.
    const text = random.pickItem([sampleNeutralText(random), 'mmol/L', 'mg/dL', 'Glucose']);
    addWithin(
      random,
      layout,
      sampleTypeface(random, 'font').createWord(text, random.nextFloat(45, 95)),
      panel,
    );
  }
  for (let count = ITEM_COUNT * random.nextFloat(0.4, 1); count > 0; count--) {
    const { sprite, annotation } = sampleItem(random, formatColor(palette.background));
    addWithin(random, layout, sprite, panel, annotation, random.nextFloat(6, 14));
  }
  drawScreen(context, random, layout, palette, panel, 8);
  return createLabels(layout.elements, [panel], panel, ({ x, y, width, height }) => [
    x + width / 2,
    y + height / 2,
    width,
    height,
  ]);
}

/** Draws a scene for the spotter. Monitors and backgrounds hold no caption, so they teach it to ignore clutter. */
export function drawCaptionScene(context: Context, random: Random, size: number): SceneLabels {
  const subject = random.pickWeighted({ sheet: 82, monitor: 11, background: 7 });
  if (subject === 'sheet') return drawCaptionSheet(context, random, size);
  if (subject === 'monitor') return drawScene(context, random, size, 'pressure');
  drawBackground(context, random, size);
  return { screen: [0, 0, 1, 1], focus: [size / 2, size / 2, size, size], objects: [] };
}
