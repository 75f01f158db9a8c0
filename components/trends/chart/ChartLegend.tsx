import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/tokens';
import type { Series } from '@/domain/trends/series';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { getFieldLabel, getFieldUnit } from '@/reports/fieldText';

import { getLineColor } from './lineColors';

export function LegendDot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** Names each line. A single line also gets its unit. */
export function ChartLegend({ series }: { series: Series[] }): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  return (
    <View style={styles.legend}>
      {series.map(({ field }) => (
        <View key={field} style={styles.entry}>
          <LegendDot color={getLineColor(field, palette)} />
          <AppText variant="caption" isSecondary style={styles.label}>
            {getFieldLabel(field, context)}
            {series.length === 1 && ` · ${getFieldUnit(field, context)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Says what the dashed lines mark. */
export function ReferenceLegend({ texts }: { texts: string[] }): ReactNode {
  const { palette } = useAppTheme();
  if (texts.length === 0) return null;
  const dash = [styles.dash, { backgroundColor: palette.strongOutline }];
  return (
    <View style={styles.legend}>
      {texts.map((text) => (
        <View key={text} style={styles.entry}>
          <View style={styles.dashes}>
            <View style={dash} />
            <View style={dash} />
          </View>
          <AppText variant="caption" isSecondary style={styles.label}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm + 2, rowGap: 2 },
  entry: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 1.5 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
