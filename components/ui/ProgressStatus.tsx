import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  fraction?: number;
}

/** A labelled progress bar. It is as tall as a button, so that it can replace one in a footer. */
export function ProgressStatus({ label, fraction }: ProgressStatusProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText accessibilityLiveRegion="polite" variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {fraction !== undefined && (
          <AppText variant="bodyStrong" color={palette.primary} style={styles.percent}>
            {`${Math.round(fraction * 100)}%`}
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          indeterminate={fraction === undefined}
          progress={fraction}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE + 2, justifyContent: 'center', gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  label: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  bar: { height: 8, borderRadius: RADII.pill },
});
