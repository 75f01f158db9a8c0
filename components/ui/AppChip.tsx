import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that shows a value and opens a picker. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

const CHIP_HEIGHT = 40;
const LINE_HEIGHT = 20;
const MAX_FONT_SCALE = 1.6;

export function AppChip({ label, onPress, isSelected, accessibilityLabel = label }: AppChipProps): ReactNode {
  const { palette } = useAppTheme();
  const restingColor = isSelected === undefined ? palette.text : palette.secondaryText;
  return (
    <Chip
      compact
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: palette.primaryContainer, borderColor: palette.accent }
          : { backgroundColor: palette.surface, borderColor: palette.outline },
      ]}
      textStyle={[styles.label, { color: isSelected ? palette.primary : restingColor }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.sm + 2, maxWidth: '100%' },
  label: {
    fontSize: 14,
    fontWeight: '600',
    letterSpacing: 0,
    lineHeight: LINE_HEIGHT,
    marginVertical: (CHIP_HEIGHT - LINE_HEIGHT) / 2 - 1,
    marginLeft: SPACING.card,
    marginRight: SPACING.card,
  },
});
