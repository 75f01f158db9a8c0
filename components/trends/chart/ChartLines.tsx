import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { type DataSet, LineChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { ChartLayout } from '@/reports/chartLayout';

import { getLineColor } from './lineColors';

const DRAW_DURATION_MS = 450;
/** The room around the plot area for a marker at its edge. */
const OVERFLOW = 8;
/** The chart library draws its highest value this far above `yAxisExtraHeight`. */
const LIBRARY_TOP_SHIFT = 1;

function renderNoLabel(): null {
  return null;
}

function getMarkerRadius(pointCount: number): number {
  return pointCount <= 12 ? 4 : 2.5;
}

interface ChartLinesProps {
  layout: ChartLayout;
  isAnimated: boolean;
}

/**
 * Draws the lines, revealing them from the left unless motion is reduced. The library does not redraw
 * when its `dataSet` changes, so each `layout` needs a new instance of this component.
 */
export const ChartLines = memo(function ChartLines({ layout, isAnimated }: ChartLinesProps): ReactNode {
  const { palette } = useAppTheme();
  const width = layout.width + 2 * OVERFLOW;
  const hiddenWidth = useSharedValue(isAnimated ? width : 0);
  useEffect(() => hiddenWidth.set(withTiming(0, { duration: DRAW_DURATION_MS })), [hiddenWidth]);
  // The clip slides in while its content slides the other way, which needs no layout pass per frame.
  const clipMotion = useAnimatedStyle(() => ({ transform: [{ translateX: -hiddenWidth.get() }] }));
  const contentMotion = useAnimatedStyle(() => ({ transform: [{ translateX: hiddenWidth.get() }] }));

  const dataSet = layout.lines.map(({ field, points, hasMarkers }): DataSet => {
    const color = getLineColor(field, palette);
    return {
      data: points.map(({ x, y }) => ({ x, value: layout.height - y, labelComponent: renderNoLabel })),
      color,
      thickness: field === 'pulse' || !hasMarkers ? 1.5 : 2,
      hideDataPoints: !hasMarkers,
      dataPointsColor: color,
      dataPointsRadius: getMarkerRadius(points.length) - (field === 'pulse' ? 1 : 0),
    };
  });

  return (
    <Animated.View style={[styles.clip, { width, height: layout.height + 2 * OVERFLOW }, clipMotion]}>
      <Animated.View style={contentMotion}>
        <LineChart
          dataSet={dataSet}
          width={width}
          height={layout.height}
          maxValue={layout.height}
          xOffset={0}
          xScale={1}
          spacing={0}
          initialSpacing={OVERFLOW}
          endSpacing={width}
          yAxisExtraHeight={OVERFLOW + LIBRARY_TOP_SHIFT}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          strokeLinecap="round"
        />
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW, overflow: 'hidden' },
});
