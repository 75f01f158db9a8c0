import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

/** Occupies the room of a `MemberAvatar` of the same `size` with its ring. */
export function AddMemberCircle({ size }: { size: number }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, borderColor: palette.strongOutline }]}>
      <AppIcon name="add" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.pill,
  },
});
