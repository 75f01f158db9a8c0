import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/numbers';
import type { Reading } from '@/domain/reading';
import { getFieldValue, type SeriesField } from '@/domain/trends/seriesField';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import type { ChartLayout, ChartPoint } from '@/reports/chartLayout';
import { formatFieldValue, getFieldLabel, getFieldUnit } from '@/reports/fieldText';

import { LegendDot } from './ChartLegend';
import { getLineColor } from './lineColors';

const MARKER_SIZE = 12;
/** In multiples of the chart's font size. The box may reach over the axis labels by `overhang`. */
const BOX_EM = { width: 12.6, overhang: 2.4 };

function Caption({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {children}
    </AppText>
  );
}

interface ValueRowProps {
  reading: Reading;
  field: SeriesField;
  /** The only line needs no name, which leaves room for its unit. */
  isOnlyLine: boolean;
}

function ValueRow({ reading, field, isOnlyLine }: ValueRowProps): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const value = getFieldValue(reading, field);
  if (value === null) return null;
  return (
    <View style={styles.row}>
      <LegendDot color={getLineColor(field, palette)} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatFieldValue(value, field, context.units)}
      </AppText>
      <Caption>{isOnlyLine ? getFieldUnit(field, context) : getFieldLabel(field, context)}</Caption>
    </View>
  );
}

interface ChartTooltipProps {
  layout: ChartLayout;
  point: ChartPoint;
}

/** Marks the reading of `point` on each line, and shows its time and values on the wider side. */
export function ChartTooltip({ layout, point: { x, reading } }: ChartTooltipProps): ReactNode {
  const { palette } = useAppTheme();
  const { t, dates } = useReportContext();
  const width = BOX_EM.width * layout.fontSize;
  const overhang = BOX_EM.overhang * layout.fontSize;
  const preferredLeft = x > layout.width / 2 ? x - SPACING.card - width : x + SPACING.card;
  const box = {
    left: clamp(preferredLeft, -overhang, layout.width + overhang - width),
    width,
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
      <View style={[styles.box, box]}>
        <Caption>{dates.formatRelativeTime(reading)}</Caption>
        {layout.lines.map(({ field }) => (
          <ValueRow key={field} reading={reading} field={field} isOnlyLine={layout.lines.length === 1} />
        ))}
        {reading.kind === 'glucose' && <Caption>{t(`readings.glucoseTypes.${reading.glucoseType}`)}</Caption>}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
