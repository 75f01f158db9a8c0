import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 24;
const OFF_THUMB_SCALE = 2 / 3;

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Material Design 3's switch. Paper's wraps the platform's, which on Android is the small Material 2 one. */
export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactNode {
  const { palette } = useAppTheme();
  const progress = useDerivedValue(() => withTiming(Number(value), { duration: MOTION_DURATION_MS / 2 }));
  const thumbMotion = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * (TRACK_WIDTH - TRACK_HEIGHT) },
      { scale: OFF_THUMB_SCALE + progress.get() * (1 - OFF_THUMB_SCALE) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.recessed, borderColor: palette.strongOutline };
  const thumbColor = { backgroundColor: value ? palette.onPrimary : palette.secondaryText };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, thumbColor, thumbMotion]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: 2, borderWidth: 2, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
