import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADII } from '@/constants/tokens';
import { getStatusTone } from '@/domain/status';
import { buildStatusScale, type ScaledMeasurement } from '@/domain/statusScale';
import { useAppTheme } from '@/hooks/useAppTheme';

const MARKER_SIZE = 16;

/** One coloured segment per status, with a marker at the measurement. A badge states the status in words. */
export function StatusScaleBar({ measurement }: { measurement: ScaledMeasurement }): ReactNode {
  const { palette } = useAppTheme();
  const { statuses, position } = buildStatusScale(measurement);
  const markerPosition = useSharedValue(position);
  useEffect(
    () => markerPosition.set(withTiming(position, { duration: MOTION_DURATION_MS })),
    [markerPosition, position],
  );
  const markerMotion = useAnimatedStyle(() => ({ left: `${markerPosition.get() * 100}%` }));

  return (
    <View aria-hidden style={styles.scale}>
      {statuses.map((status) => (
        <View
          key={status}
          style={[
            styles.segment,
            { backgroundColor: palette.status[getStatusTone(measurement.kind, status)].graphic },
          ]}
        />
      ))}
      <Animated.View
        style={[styles.marker, { backgroundColor: palette.surface, borderColor: palette.text }, markerMotion]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_SIZE },
  segment: { flex: 1, height: 7, borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
});
