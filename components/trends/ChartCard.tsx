import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { GradientCard } from '@/components/ui/GradientCard';
import { SPACING } from '@/constants/tokens';
import type { Series } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useLayout } from '@/hooks/useLayout';
import { useReportContext } from '@/hooks/useReportContext';
import { describeReferences } from '@/reports/referenceText';

import { ChartLegend, ReferenceLegend } from './chart/ChartLegend';
import { TrendChart } from './chart/TrendChart';

const PLOT_HEIGHTS = { short: 140, phone: 184, tablet: 300 };

interface ChartCardProps {
  trend: Trend;
  series: Series[];
  onExport: () => void;
}

/** `children` are the controls below the chart. */
export function ChartCard({
  trend,
  series,
  onExport,
  children,
}: PropsWithChildren<ChartCardProps>): ReactNode {
  const context = useReportContext();
  const { isShort, hasTwoColumns, isCompact } = useLayout();
  const tallHeight = hasTwoColumns ? PLOT_HEIGHTS.tablet : PLOT_HEIGHTS.phone;
  return (
    <GradientCard style={styles.card}>
      <View style={isCompact ? styles.stackedHeader : styles.header}>
        <ChartLegend series={series} />
        <AppButton
          variant="pill"
          icon="share-outline"
          label={context.t('trends.export')}
          onPress={onExport}
        />
      </View>
      <TrendChart
        isInteractive
        trend={trend}
        series={series}
        plotHeight={isShort ? PLOT_HEIGHTS.short : tallHeight}
      />
      <ReferenceLegend texts={describeReferences(series, trend.glucoseType, context)} />
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.card, paddingHorizontal: 14 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  stackedHeader: { flexDirection: 'column-reverse', gap: SPACING.sm },
});
