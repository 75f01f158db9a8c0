import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { buildTheme } from '@/constants/theme';
import { useSetting } from '@/hooks/useSettings';

import { AppIcon } from './AppIcon';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <AppIcon name={name as IconName} size={size} color={color} />
  ),
};

/** Applies the theme and accent settings to Paper, the navigator and the status bar. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeSetting = useSetting('theme');
  const accent = useSetting('accent');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.palette.background } };
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
