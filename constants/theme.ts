import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Accent } from '@/domain/settings';

import { type ColorScheme, getPalette, type Palette } from './palette';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** Feeds the palette into Paper's Material Design 3 theme. */
export function buildTheme(scheme: ColorScheme, accent: Accent): AppTheme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = getPalette(scheme, accent);
  const inverse = getPalette(scheme === 'dark' ? 'light' : 'dark', accent);
  const { surface } = palette;
  return {
    ...base,
    palette,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.recessed,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.strongOutline,
      outlineVariant: palette.outline,
      error: palette.status.danger.text,
      errorContainer: palette.status.danger.fill,
      onErrorContainer: palette.status.danger.text,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
