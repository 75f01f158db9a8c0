/** SVG parts of a device. They share no glyph, font or layout with the training renderer in ../render. */

export interface Finish {
  /** A DSEG7 family for a segment display, or a text family for a graphic display. */
  digitFamily: string;
  labelFamily: string;
  isItalic: boolean;
  bodyColor: string;
  faceColor: string;
  panelColor: string;
  inkColor: string;
}

export const DEFAULT_FINISH: Finish = {
  digitFamily: 'DSEG7 Classic',
  labelFamily: 'Lato',
  isItalic: false,
  bodyColor: '#f4f5f7',
  faceColor: '#24405e',
  panelColor: '#bcc8b8',
  inkColor: '#1b2220',
};

export interface Label {
  text: string;
  x: number;
  y: number;
  size: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  family?: string;
}

/** Makes the square cells of the DSEG fonts as narrow as those of a real display. */
const SEGMENT_STRETCH = 0.76;
/** The width of one DSEG cell, in font sizes. */
const SEGMENT_ADVANCE = 0.816;

export function drawLabel(finish: Finish, label: Label): string {
  const { text, x, y, size, anchor = 'start', color = finish.inkColor, family = finish.labelFamily } = label;
  return `<text x="${x}" y="${y}" font-family="'${family}'" font-weight="bold" font-size="${size}"
    text-anchor="${anchor}" fill="${color}">${text}</text>`;
}

/** Draws `text` right-aligned at `right`, with its baseline at `y`. */
export function drawNumber(finish: Finish, text: string, right: number, y: number, height: number): string {
  if (!finish.digitFamily.startsWith('DSEG')) {
    const label = { text, x: right, y, size: height * 1.15, family: finish.digitFamily };
    return drawLabel(finish, { ...label, anchor: 'end' });
  }
  // The DSEG fonts have no comma, so it is drawn as their point with a tail.
  const fractionLength = text.split(',').at(1)?.length;
  const tail =
    fractionLength === undefined
      ? ''
      : `<path d="M${-fractionLength * SEGMENT_ADVANCE + 0.06} -0.05 l-0.09 0.22 h-0.06 l0.04 -0.22z"
          transform="scale(${height})"/>`;
  return `<g transform="translate(${right} ${y}) scale(${SEGMENT_STRETCH} 1)" fill="${finish.inkColor}">
    <text font-family="'${finish.digitFamily}'" font-weight="bold" font-size="${height}" text-anchor="end"
      font-style="${finish.isItalic ? 'italic' : 'normal'}">${text.replace(',', '.')}</text>${tail}</g>`;
}

/** Draws a rounded panel that is centred on the vertical axis. */
export function drawPanel(top: number, width: number, height: number, radius: number, color: string): string {
  return `<rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${radius}" fill="${color}"
    stroke="#000" stroke-opacity="0.22" stroke-width="3"/>`;
}

/** Draws a panel over its own soft shadow. */
export function drawBody(top: number, width: number, height: number, radius: number, color: string): string {
  const shadows = [4, 9, 14, 19, 24].map(
    (spread) => `<rect x="${8 - width / 2 - spread}" y="${top + 16 - spread}" width="${width + 2 * spread}"
      height="${height + 2 * spread}" rx="${radius + spread}" opacity="0.05"/>`,
  );
  return shadows.join('') + drawPanel(top, width, height, radius, color);
}
