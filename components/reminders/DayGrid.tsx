import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Choice } from '@/components/ui/Choice';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

interface DayGridProps {
  /** The accessible name of the group. */
  label: string;
  days: (Choice<number> & { accessibilityLabel: string })[];
  selectedValues: number[];
  isMultiple?: boolean;
  onPress: (value: number) => void;
}

/** Round buttons for the days of a week or a month, seven to a line unless the text is large. */
export function DayGrid({
  label,
  days,
  selectedValues,
  isMultiple = false,
  onPress,
}: DayGridProps): ReactNode {
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {days.map((day) => {
        const isChecked = selectedValues.includes(day.value);
        return (
          <Touchable
            key={day.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            aria-label={day.accessibilityLabel}
            onPress={() => onPress(day.value)}
            style={[styles.cell, isCompact && styles.wideCell]}
          >
            <View
              style={[
                styles.circle,
                isCompact && styles.wideCircle,
                { backgroundColor: isChecked ? palette.primary : palette.recessed },
              ]}
            >
              <AppText
                variant="captionStrong"
                color={isChecked ? palette.onPrimary : palette.text}
                numberOfLines={1}
                maxFontSizeMultiplier={isCompact ? 1.6 : MAX_CONTROL_FONT_SCALE}
              >
                {day.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  wideCell: { width: '25%' },
  circle: {
    width: 42,
    maxWidth: '96%',
    height: 42,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideCircle: { width: '92%' },
});
