import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SPACING } from '@/constants/tokens';

const STAGGER_MS = 50;

/** Fades a card in from slightly below, after the cards with a lower `index`. Reduced motion skips it. */
export function CardEntry({ index, style, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: MOTION_DURATION_MS }))),
    [index, progress],
  );
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.card }],
  }));
  return <Animated.View style={[style, motion]} {...viewProps} />;
}
