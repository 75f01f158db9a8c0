import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';

interface ValueWithUnitProps {
  value: string;
  unit?: string;
  variant: 'numberLarge' | 'numberMedium' | 'numberSmall';
}

/** A number that never wraps, with a unit that moves to the next line when it does not fit. */
export function ValueWithUnit({ value, unit, variant }: ValueWithUnitProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant} numberOfLines={1}>
        {value}
      </AppText>
      {unit !== undefined && (
        <AppText variant="caption" isSecondary>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
