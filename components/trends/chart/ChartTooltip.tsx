import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { describeReading } from '@/locales/readingText';
import type { ChartLayout, ChartPoint } from '@/reports/chartLayout';

import { getLineColor } from './lineColors';

const MARKER_SIZE = 12;

interface ChartTooltipProps {
  layout: ChartLayout;
  point: ChartPoint;
}

/** Marks the reading of `point` on each line, and shows its time and values on the roomier side. */
export function ChartTooltip({ layout, point: { x, reading } }: ChartTooltipProps): ReactNode {
  const { palette } = useAppTheme();
  const { t, units, dates } = useReportContext();
  const { value, unit, details } = describeReading(reading, units, t);
  const isOnLeft = x > layout.width / 2;
  const placement = {
    ...(isOnLeft ? { right: layout.width - x + SPACING.sm } : { left: x + SPACING.sm }),
    maxWidth: Math.max(x, layout.width - x) + SPACING.lg,
  };
  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    boxShadow: palette.cardShadow,
  };
  return (
    <>
      <View style={[styles.rule, { left: x - 0.5, backgroundColor: palette.strongOutline }]} />
      {layout.lines.map(({ field, points }) => {
        const y = points.find((point) => point.reading === reading)?.y;
        if (y === undefined) return null;
        const markerColors = { borderColor: getLineColor(field, palette), backgroundColor: palette.surface };
        return <View key={field} style={[styles.marker, markerColors, { left: x, top: y }]} />;
      })}
      <View style={[styles.box, placement, colors]}>
        <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {dates.formatRelativeTime(reading)}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {`${value} ${unit}`}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  box: {
    position: 'absolute',
    top: -SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
});
