import type { Random } from '../../random.js';
import type { Point } from '../geometry.js';

/** Seven-segment glyph parameters. Lengths are fractions of the glyph height. */
export interface SegmentStyle {
  width: number;
  spacing: number;
  verticalStroke: number;
  horizontalStroke: number;
  gap: number;
  slant: number;
  middleY: number;
  corner: 'chamfer' | 'round' | 'capsule';
  cornerSize: number;
  /** Joint at the top and bottom corners: -1 extends the horizontal segment, 0 is a mitre, 1 extends the vertical one. */
  joints: [top: number, bottom: number];
  middleTip: number;
  middleNotch: number;
  /** Displacement of each outline vertex, shared by all segments. It yields tapered and asymmetric designs. */
  vertexOffsets: Point[];
  /** Opacity of segments a to g, which is uneven on a multiplexed panel. */
  opacities: number[];
  /** Width of an outline stroke that rounds the segment ends. */
  rounding: number;
  pointSize: number;
  /** Extra advance that a decimal point adds between two glyphs. */
  pointAdvance: number;
  pointY: number;
  isPointRound: boolean;
  /** Height of the glyph after the decimal point. */
  fractionScale: number;
  segmentsByCharacter: Record<string, string>;
}

const SEGMENTS_BY_CHARACTER: Record<string, string> = {
  '0': 'abcdef',
  '1': 'bc',
  '2': 'abdeg',
  '3': 'abcdg',
  '4': 'bcfg',
  '5': 'acdfg',
  '6': 'acdefg',
  '7': 'abc',
  '8': 'abcdefg',
  '9': 'abcdfg',
  ' ': '',
  '-': 'g',
  '/': 'g',
  E: 'adefg',
  r: 'eg',
  H: 'bcefg',
  L: 'def',
  o: 'cdeg',
  i: 'c',
  P: 'abefg',
  A: 'abcefg',
  C: 'adef',
  F: 'aefg',
  n: 'ceg',
  d: 'bcdeg',
  t: 'defg',
  U: 'bcdef',
  O: 'abcdef',
  I: 'bc',
};

export function sampleSegmentStyle(random: Random): SegmentStyle {
  const width = random.nextBoolean(0.8) ? random.nextFloat(0.44, 0.62) : random.nextFloat(0.3, 0.75);
  const verticalStroke = Math.min(
    width * 0.33,
    random.nextBoolean(0.8) ? random.nextFloat(0.085, 0.17) : random.nextFloat(0.045, 0.2),
  );
  const shape = random.pickWeighted({ hexagon: 2, mitre: 5, butt: 2, capsule: 0.7 });
  const sampleJoint = (): number =>
    shape === 'butt'
      ? random.pickItem([-1, 1, random.nextFloat(-1, 1)])
      : shape === 'mitre' && random.nextBoolean(0.4)
        ? random.nextFloat(-0.7, 0.7)
        : 0;
  const joint = sampleJoint();
  const pointSize = verticalStroke * random.nextFloat(0.65, 1.25);
  const spacing = random.nextLogUniform(0.05, 0.27);
  const jitter = random.nextBoolean(0.35) ? verticalStroke * random.nextFloat(0.05, 0.25) : 0;
  const minimumOpacity = random.nextBoolean(0.2) ? random.nextFloat(0.55, 0.9) : 1;
  const rounding = random.nextBoolean(0.25) ? verticalStroke * random.nextFloat(0.1, 0.3) : 0;
  return {
    vertexOffsets: Array.from({ length: 6 }, () => [
      random.nextFloat(-jitter, jitter),
      random.nextFloat(-jitter, jitter),
    ]),
    opacities: Array.from({ length: 7 }, () => random.nextFloat(minimumOpacity, 1)),
    rounding,
    width,
    spacing,
    verticalStroke,
    pointSize,
    horizontalStroke: Math.min(0.17, verticalStroke * random.nextFloat(0.75, 1.1)),
    gap: (random.nextBoolean(0.08) ? 0 : random.nextLogUniform(0.005, 0.027)) + rounding * 0.6,
    slant: random.nextBoolean(0.55) ? 0 : random.nextFloat(0.02, 0.18),
    middleY: random.nextFloat(0.465, 0.51),
    corner:
      shape === 'capsule' ? 'capsule' : shape === 'hexagon' || random.nextBoolean(0.3) ? 'chamfer' : 'round',
    cornerSize: shape === 'hexagon' ? 1 : random.nextFloat(0, 1.45),
    joints: [joint, random.nextBoolean(0.75) ? joint : sampleJoint()],
    middleTip: shape === 'hexagon' ? 0.5 : random.pickItem([0, 0.3, 0.5, 0.5, shape === 'butt' ? 1 : 0.6]),
    middleNotch: shape === 'hexagon' ? 1 : random.pickItem([0, 0, 0.4, 0.7, 1]),
    pointAdvance: Math.max(0, pointSize * random.nextFloat(1.1, 2.1) - spacing),
    pointY: 1 - pointSize * (random.nextBoolean(0.85) ? 1 : random.nextFloat(0.4, 1.3)),
    isPointRound: random.nextBoolean(0.45),
    fractionScale: random.nextBoolean(0.88) ? 1 : random.nextFloat(0.65, 0.9),
    segmentsByCharacter: {
      ...SEGMENTS_BY_CHARACTER,
      '6': random.nextBoolean(0.93) ? 'acdefg' : 'cdefg',
      '7': random.nextBoolean(0.55) ? 'abc' : 'abcf',
      '9': random.nextBoolean(0.88) ? 'abcdfg' : 'abcfg',
    },
  };
}
