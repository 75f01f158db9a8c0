import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';

interface ProgressStatusProps {
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  fraction?: number;
}

/** A labelled progress bar, as tall as the button that it replaces. */
export function ProgressStatus({ label, fraction }: ProgressStatusProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText aria-live="polite" variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {fraction !== undefined && <AppText isSecondary>{`${Math.floor(fraction * 100)}%`}</AppText>}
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
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  bar: { height: 8, borderRadius: RADII.pill },
});
