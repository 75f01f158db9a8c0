import { getPalette, type Palette } from '@/constants/palette';
import { ACCENTS } from '@/domain/settings';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Every text colour with each background that it is drawn on. */
function listTextPairs(palette: Palette) {
  const statuses = Object.values(palette.status);
  const surfaces = [palette.background, palette.surface, palette.tabBar, ...palette.cardGradient];
  const surfaceTexts = [
    palette.text,
    palette.secondaryText,
    palette.primary,
    ...statuses.map(({ text }) => text),
  ];
  const tints = [palette.recessed, palette.primaryContainer, ...statuses.map(({ fill }) => fill)];
  return [
    ...surfaceTexts.flatMap((text) => surfaces.map((surface) => [text, surface])),
    ...[palette.text, palette.secondaryText].flatMap((text) => tints.map((tint) => [text, tint])),
    ...[...statuses, ...Object.values(palette.hue)].map(({ text, fill }) => [text, fill]),
    [palette.onPrimary, palette.primary],
    [palette.primary, palette.primaryContainer],
  ];
}

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  it.each(ACCENTS)('gives all text a contrast of 4.5 with the %s accent', (accent) => {
    const pairs = listTextPairs(getPalette(scheme, accent));
    expect(pairs.filter((pair) => !(calculateContrast(pair) >= 4.5))).toEqual([]);
  });
});
