import type { Random } from '../../random.js';
import { expandRectangle, hasOverlap, type Rectangle } from '../geometry.js';
import { type Annotation, createElement, type Element, getInkBounds, type Sprite } from '../sprite.js';

/** Display content in layout units, in which the main digits are 100 tall. */
export interface Layout {
  /** The main numbers, top to bottom. */
  rows: Element[];
  elements: Element[];
  /** Captions that are printed on the housing beside a row. */
  housingCaptions: { row: Element; lines: string[]; annotation?: Annotation }[];
  /** A strip of the housing that splits the display into two windows. */
  divider?: { y: number; height: number };
}

/** Adds `sprite` at a free position within `area`. Does nothing when no attempt finds one. */
export function addWithin(
  random: Random,
  layout: Layout,
  sprite: Sprite,
  area: Rectangle,
  annotation?: Annotation,
  horizontalClearance = annotation ? 11 : 4,
): void {
  for (let attempt = 0; attempt < 10; attempt++) {
    const x = area.x + random.nextFloat() * (area.width - sprite.width);
    const y = area.y + random.nextFloat() * (area.height - sprite.height);
    const element = createElement(sprite, x, y, annotation);
    const clearance = expandRectangle(element, horizontalClearance, 4);
    if (layout.elements.some((other) => hasOverlap(clearance, getInkBounds(other)))) continue;
    layout.elements.push(element);
    return;
  }
}
