import type { ReadingKind } from '@/domain/measurement';
import type { Accent } from '@/domain/settings';
import type { StatusTone } from '@/domain/status';

export type ColorScheme = 'light' | 'dark';

/** `text` reaches 4.5:1 on `fill` and on every surface. `graphic` is for shapes only. */
interface ToneColors {
  text: string;
  fill: string;
  graphic: string;
}

export type Hue = 'amber' | 'blue' | 'purple' | 'teal' | 'rose' | 'green';

interface AccentColors {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  /** The accent in graphics; not for text. */
  accent: string;
}

interface BaseColors {
  background: string;
  surface: string;
  /** The track of a segmented control, and other recessed areas. */
  recessed: string;
  outline: string;
  /** The border of an input or switch, which needs 3:1. */
  strongOutline: string;
  cardGradient: readonly [string, string];
  tabBar: string;
  scrim: string;
  text: string;
  secondaryText: string;
  cardShadow: string;
  flatShadow: string;
  status: Record<StatusTone, ToneColors>;
  metric: Record<ReadingKind, string>;
  line: { systolic: string; diastolic: string; pulse: string };
  /** Avatars and decorative icon tiles. */
  hue: Record<Hue, ToneColors>;
}

export type Palette = BaseColors & AccentColors;

const LIGHT_BASE: BaseColors = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  recessed: '#E9EBEF',
  outline: '#E5E7EB',
  strongOutline: '#858C99',
  cardGradient: ['#FFFFFF', '#F4F4F8'],
  tabBar: '#F0F1F5',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#1A1A2E',
  secondaryText: '#5F6673',
  cardShadow: '0 4px 12px rgba(26, 26, 46, 0.09)',
  flatShadow: '0 1px 4px rgba(26, 26, 46, 0.07)',
  status: {
    low: { text: '#1558B0', fill: '#E3EEFD', graphic: '#64B5F6' },
    best: { text: '#1B6B2A', fill: '#E3F4E5', graphic: '#4CAF50' },
    good: { text: '#0B6B62', fill: '#DDF3F0', graphic: '#26A69A' },
    caution: { text: '#8A5300', fill: '#FFF1D6', graphic: '#FFB74D' },
    danger: { text: '#B3261E', fill: '#FDE7E5', graphic: '#EF5350' },
  },
  metric: { bp: '#E5484D', glucose: '#2196F3', lipid: '#9C27B0', body: '#009688' },
  line: { systolic: '#E5484D', diastolic: '#3B6FE0', pulse: '#8B93A1' },
  hue: {
    amber: { text: '#8A4B00', fill: '#FFE0B2', graphic: '#F57C00' },
    blue: { text: '#1558B0', fill: '#D6E6FD', graphic: '#2196F3' },
    purple: { text: '#7B1FA2', fill: '#F0D9F5', graphic: '#9C27B0' },
    teal: { text: '#0B6B62', fill: '#D0F0EA', graphic: '#009688' },
    rose: { text: '#AD1F45', fill: '#FDDDE4', graphic: '#E5484D' },
    green: { text: '#1B6B2A', fill: '#D9F0DB', graphic: '#43A047' },
  },
};

const DARK_BASE: BaseColors = {
  background: '#1C1C1E',
  surface: '#2C2C2E',
  recessed: '#3E3E41',
  outline: '#444447',
  strongOutline: '#8E8E93',
  cardGradient: ['#3A3A3C', '#2C2C2E'],
  tabBar: '#2F2F32',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#F2F2F7',
  secondaryText: '#AEAEB2',
  cardShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  flatShadow: '0 1px 4px rgba(0, 0, 0, 0.2)',
  status: {
    low: { text: '#9CC3FF', fill: '#1A2D4A', graphic: '#64B5F6' },
    best: { text: '#8FD694', fill: '#1A3D20', graphic: '#4CAF50' },
    good: { text: '#7AD7CB', fill: '#173734', graphic: '#26A69A' },
    caution: { text: '#FFC766', fill: '#43300E', graphic: '#FFB74D' },
    danger: { text: '#FF9C94', fill: '#4A1D1A', graphic: '#EF5350' },
  },
  metric: { bp: '#FF7A7E', glucose: '#64B5F6', lipid: '#CE93D8', body: '#4DB6AC' },
  line: { systolic: '#FF7A7E', diastolic: '#7FA8FF', pulse: '#9AA1AD' },
  // Avatars keep their light colours, so that a member looks the same in both schemes.
  hue: {
    amber: { ...LIGHT_BASE.hue.amber, graphic: '#FFB74D' },
    blue: { ...LIGHT_BASE.hue.blue, graphic: '#64B5F6' },
    purple: { ...LIGHT_BASE.hue.purple, graphic: '#CE93D8' },
    teal: { ...LIGHT_BASE.hue.teal, graphic: '#4DB6AC' },
    rose: { ...LIGHT_BASE.hue.rose, graphic: '#FF7A7E' },
    green: { ...LIGHT_BASE.hue.green, graphic: '#81C784' },
  },
};

const ACCENT_COLORS: Record<Accent, Record<ColorScheme, AccentColors>> = {
  green: {
    light: { primary: '#2E7D32', onPrimary: '#FFFFFF', primaryContainer: '#E8F5E9', accent: '#4CAF50' },
    dark: { primary: '#81C784', onPrimary: '#0B2410', primaryContainer: '#1A3D20', accent: '#4CAF50' },
  },
  blue: {
    light: { primary: '#1565C0', onPrimary: '#FFFFFF', primaryContainer: '#E3F2FD', accent: '#2196F3' },
    dark: { primary: '#90CAF9', onPrimary: '#08213B', primaryContainer: '#1A2D4A', accent: '#2196F3' },
  },
  orange: {
    light: { primary: '#A84F00', onPrimary: '#FFFFFF', primaryContainer: '#FFF3E0', accent: '#F57C00' },
    dark: { primary: '#FFB74D', onPrimary: '#331D00', primaryContainer: '#3D2A10', accent: '#F57C00' },
  },
  purple: {
    light: { primary: '#8E24AA', onPrimary: '#FFFFFF', primaryContainer: '#F3E5F5', accent: '#AB47BC' },
    dark: { primary: '#D7A3E0', onPrimary: '#2A0E33', primaryContainer: '#38224D', accent: '#AB47BC' },
  },
  red: {
    light: { primary: '#C62828', onPrimary: '#FFFFFF', primaryContainer: '#FFEBEE', accent: '#F44336' },
    dark: { primary: '#F5A3A3', onPrimary: '#3B0A0A', primaryContainer: '#4A1F1F', accent: '#F44336' },
  },
  teal: {
    light: { primary: '#00756A', onPrimary: '#FFFFFF', primaryContainer: '#E0F2F1', accent: '#009688' },
    dark: { primary: '#80CBC4', onPrimary: '#052622', primaryContainer: '#173A37', accent: '#009688' },
  },
};

/** A shape drawn on `accent` or on a `graphic` colour. */
export const ON_GRAPHIC_COLOR = '#FFFFFF';

export function getPalette(scheme: ColorScheme, accent: Accent): Palette {
  return { ...(scheme === 'dark' ? DARK_BASE : LIGHT_BASE), ...ACCENT_COLORS[accent][scheme] };
}

/** Returns the `#RRGGBB` colour `color` with `opacity` from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
