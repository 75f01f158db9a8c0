import { type Context, type Point, tracePolygon } from '../geometry.js';
import type { Sprite } from '../sprite.js';
import type { SegmentStyle } from './segment-style.js';

/** Builds the outline of segments a to g for a glyph of height 1. */
function buildPolygons(style: SegmentStyle): Record<string, Point[]> {
  const { width, verticalStroke, horizontalStroke, gap, middleY } = style;
  const mirrorX = (points: Point[]): Point[] => points.map(([x, y]) => [width - x, y]);
  const mirrorY = (points: Point[]): Point[] => points.map(([x, y]) => [x, 1 - y]);
  const closeSymmetric = (points: Point[]): Point[] => [...points, ...mirrorX(points).reverse()];
  const tipX = style.middleTip * verticalStroke;
  const buildHorizontal = (joint: number): Point[] => {
    const left = Math.max(0, joint) * verticalStroke + (joint < 0 ? gap * (1 + joint) : gap);
    return closeSymmetric([
      [left, 0],
      [left, Math.max(0, -joint) * horizontalStroke],
      [verticalStroke + gap, horizontalStroke],
    ]);
  };
  const buildVertical = (joint: number, endY: number): Point[] => {
    const top = Math.max(0, -joint) * horizontalStroke + (joint > 0 ? gap * (1 - joint) : gap);
    const bottom = endY - gap;
    return [
      [0, top],
      [Math.max(0, joint) * verticalStroke, top],
      [verticalStroke, horizontalStroke + gap],
      [verticalStroke, bottom - horizontalStroke / 2],
      [tipX, bottom],
      [0, bottom - (style.middleNotch * horizontalStroke) / 2],
    ];
  };
  const upperLeft = buildVertical(style.joints[0], middleY);
  const lowerLeft = mirrorY(buildVertical(style.joints[1], 1 - middleY));
  const middle = closeSymmetric([
    [verticalStroke + gap, middleY - horizontalStroke / 2],
    [tipX + gap, middleY],
    [verticalStroke + gap, middleY + horizontalStroke / 2],
  ]);
  return {
    a: buildHorizontal(style.joints[0]),
    b: mirrorX(upperLeft),
    c: mirrorX(lowerLeft),
    d: mirrorY(buildHorizontal(style.joints[1])),
    e: lowerLeft,
    f: upperLeft,
    g: middle,
  };
}

function drawCapsules(context: Context, style: SegmentStyle, segments: string): void {
  const { width, verticalStroke: stroke, gap, middleY } = style;
  const inset = stroke * 0.75 + gap;
  for (const segment of segments) {
    const centerY = { a: stroke / 2, g: middleY, d: 1 - stroke / 2 }[segment];
    const [top, bottom] = 'bf'.includes(segment)
      ? [inset * 0.8, middleY - gap]
      : [middleY + gap, 1 - inset * 0.8];
    context.beginPath();
    if (centerY !== undefined)
      context.roundRect(inset, centerY - stroke / 2, width - 2 * inset, stroke, stroke / 2);
    else
      context.roundRect('ef'.includes(segment) ? 0 : width - stroke, top, stroke, bottom - top, stroke / 2);
    context.fill();
  }
}

function drawGlyph(
  context: Context,
  style: SegmentStyle,
  polygons: Record<string, Point[]>,
  segments: string,
): void {
  if (style.corner === 'capsule') return drawCapsules(context, style, segments);
  const { width } = style;
  const size = style.cornerSize * style.verticalStroke;
  context.beginPath();
  if (style.corner === 'round') context.roundRect(0, 0, width, 1, size);
  else {
    const cut = Math.min(size, style.verticalStroke);
    tracePolygon(context, [
      [cut, 0],
      [width - cut, 0],
      [width, cut],
      [width, 1 - cut],
      [width - cut, 1],
      [cut, 1],
      [0, 1 - cut],
      [0, cut],
    ]);
  }
  context.clip();
  context.lineWidth = style.rounding;
  context.lineJoin = 'round';
  for (const segment of segments) {
    context.globalAlpha = style.opacities['abcdefg'.indexOf(segment)];
    context.beginPath();
    tracePolygon(
      context,
      polygons[segment].map(([x, y], index) => [
        x + style.vertexOffsets[index][0],
        y + style.vertexOffsets[index][1],
      ]),
    );
    context.fill();
    if (style.rounding > 0) context.stroke();
  }
}

/** Lays out `text` in fixed cells. With `hasNarrowLead`, the first cell holds only the two segments of a 1. */
export function createSegmentSprite(
  style: SegmentStyle,
  text: string,
  height: number,
  hasNarrowLead = false,
): Sprite {
  const polygons = buildPolygons(style);
  const cells: { character: string; x: number; scale: number }[] = [];
  const points: Point[] = [];
  const isNarrow = hasNarrowLead && ' 1'.includes(text[0]);
  let cursor = isNarrow ? style.verticalStroke - style.width : 0;
  let scale = 1;
  for (const character of text) {
    if (character === '.' || character === ':') {
      const x = cursor + (style.pointAdvance - style.spacing - style.pointSize) / 2;
      for (const y of character === '.' ? [style.pointY] : [0.25, 0.65]) points.push([x, y]);
      cursor += style.pointAdvance;
      if (character === '.') scale = style.fractionScale;
    } else {
      cells.push({ character, x: cursor, scale });
      cursor += style.width * scale + style.spacing;
    }
  }
  const width = (cursor - style.spacing) * height;
  const firstLit = cells.find((cell) => cell.character !== ' ') ?? cells[0];
  const inkLeft = firstLit.x + (firstLit.character === '1' ? style.width - style.verticalStroke : 0);
  const drawCells = (context: Context, isUnlitLayer: boolean): void => {
    context.transform(height, 0, -style.slant * height, height, (style.slant * height) / 2, 0);
    cells.forEach((cell, index) => {
      const allSegments = isNarrow && index === 0 ? 'bc' : 'abcdefg';
      context.save();
      context.transform(cell.scale, 0, 0, cell.scale, cell.x, 1 - cell.scale);
      drawGlyph(
        context,
        style,
        polygons,
        isUnlitLayer ? allSegments : (style.segmentsByCharacter[cell.character] ?? 'g'),
      );
      context.restore();
    });
    for (const [x, y] of points) {
      context.beginPath();
      context.roundRect(x, y, style.pointSize, style.pointSize, style.isPointRound ? style.pointSize / 2 : 0);
      context.fill();
    }
  };
  return {
    width,
    height,
    inkRange: [inkLeft * height, width],
    draw: (context) => drawCells(context, false),
    drawUnlit: (context) => drawCells(context, true),
  };
}
