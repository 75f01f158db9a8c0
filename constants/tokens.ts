import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, card: 12, md: 16, lg: 24, xl: 32 } as const;
export const RADII = { sm: 8, md: 12, lg: 16, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_FORM_WIDTH = 600;
export const MAX_CONTENT_WIDTH = 1080;
export const TWO_COLUMN_MIN_WIDTH = 640;
export const NAVIGATION_RAIL_MIN_WIDTH = 840;
export const MOTION_DURATION_MS = 260;

/** Limits the system text scale for labels inside controls, which cannot wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

interface TextToken {
  style: TextStyle;
  /** Text that is already large grows less than body text, so that a number never wraps. */
  maxFontScale: number;
}

function defineText(fontSize: number, fontWeight: TextStyle['fontWeight'], maxFontScale: number): TextToken {
  return { style: { fontSize, fontWeight, lineHeight: Math.round(fontSize * 1.35) }, maxFontScale };
}

function defineNumber(fontSize: number, maxFontScale: number): TextToken {
  const lineHeight = Math.round(fontSize * 1.2);
  return { style: { fontSize, fontWeight: '700', lineHeight, fontVariant: ['tabular-nums'] }, maxFontScale };
}

export const TYPOGRAPHY = {
  display: defineText(34, '700', 1.3),
  title: defineText(28, '700', 1.3),
  heading: defineText(22, '600', 1.5),
  subheading: defineText(18, '600', 1.8),
  body: defineText(16, '400', 2),
  bodyStrong: defineText(16, '600', 2),
  callout: defineText(15, '400', 2),
  caption: defineText(13, '400', 2),
  captionStrong: defineText(13, '600', 2),
  tabLabel: defineText(11, '600', 1.1),
  numberLarge: defineNumber(44, 1.25),
  numberMedium: defineNumber(30, 1.5),
  numberSmall: defineNumber(21, 1.6),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
