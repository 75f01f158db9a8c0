import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import type { ChoiceControlProps } from './Choice';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** Two to four choices on one track. With large text it has two per line. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.recessed }]}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isChecked}
            aria-label={choice.label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              isCompact && styles.halfWidthSegment,
              isChecked && { backgroundColor: palette.surface, boxShadow: palette.flatShadow },
            ]}
          >
            <AppText
              variant="callout"
              isCentered
              isSecondary={!isChecked}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.md, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md - TRACK_PADDING,
  },
  halfWidthSegment: { flexBasis: '50%' },
  label: { fontWeight: '600' },
});
