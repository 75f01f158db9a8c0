import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/numbers';
import type { Series } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useReportContext } from '@/hooks/useReportContext';
import { buildChartLayout } from '@/reports/chartLayout';
import {
  describeRange,
  describeReadingCount,
  describeStatistics,
  describeStatisticsRow,
} from '@/reports/trendText';

import { ChartAxes } from './ChartAxes';
import { ChartLines } from './ChartLines';
import { ChartTouchArea } from './ChartTouchArea';

const FONT_SIZE = 12;
/** In multiples of the font size. */
const GUTTER_EM = { left: 2.5, right: 2.4, bottom: 2.1 };

interface TrendChartProps {
  trend: Trend;
  /** The series of `trend` to draw. A new array redraws the chart. */
  series: Series[];
  plotHeight: number;
  /** `false` for a still picture. */
  isInteractive: boolean;
}

export function TrendChart({ trend, series, plotHeight, isInteractive }: TrendChartProps): ReactNode {
  const context = useReportContext();
  const fontSize = FONT_SIZE * clamp(useWindowDimensions().fontScale, 1, MAX_CONTROL_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const plotWidth = Math.floor(width - (GUTTER_EM.left + GUTTER_EM.right) * fontSize);
  const layout = useMemo(() => {
    if (plotWidth <= 0) return null;
    return buildChartLayout(series, trend.range, { width: plotWidth, height: plotHeight, fontSize }, context);
  }, [series, trend.range, plotWidth, plotHeight, fontSize, context]);
  // The lines are the slow part. They mount in a later render, once the rest of the screen is painted.
  const hasPainted = useDeferredValue(layout, null) === layout;

  const summary = [
    context.t('trends.chartSummary', {
      readings: describeReadingCount(trend, context),
      range: describeRange(trend.range, context),
    }),
    ...describeStatistics(series, context).map((row) => `${describeStatisticsRow(row, context)}.`),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={summary.join(' ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: SPACING.sm + plotHeight + GUTTER_EM.bottom * fontSize }}
    >
      {layout !== null && (
        <View
          aria-hidden
          style={{
            position: 'absolute',
            top: SPACING.sm,
            left: GUTTER_EM.left * fontSize,
            width: plotWidth,
            height: plotHeight,
          }}
        >
          <ChartAxes layout={layout} />
          {hasPainted && <ChartLines layout={layout} isAnimated={isInteractive} />}
          {hasPainted && isInteractive && <ChartTouchArea layout={layout} />}
        </View>
      )}
    </View>
  );
}
