import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The raised card of dashboards. */
export function GradientCard({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    boxShadow: palette.cardShadow,
  };
  return (
    <View style={[styles.card, colors, style]} {...viewProps}>
      <LinearGradient colors={palette.cardGradient} style={styles.gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg, borderWidth: 1, padding: SPACING.md },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADII.lg - 1, pointerEvents: 'none' },
});
