import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { METRIC_ICONS } from '@/constants/icons';
import { withOpacity } from '@/constants/palette';
import { SPACING } from '@/constants/tokens';
import type { Member } from '@/domain/member';
import type { Series } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import { useReportContext } from '@/hooks/useReportContext';
import { listKeyFacts } from '@/reports/textSummary';
import { describeMetric, describeRange, describeReadingCount, describeStatistics } from '@/reports/trendText';

import { ChartLegend } from '../chart/ChartLegend';
import { TrendChart } from '../chart/TrendChart';
import { StatisticsTable } from '../StatisticsTable';

const PLOT_HEIGHT = 140;

interface ReportImageProps {
  member: Member;
  trend: Trend;
  chartSeries: Series[];
  ref: Ref<View>;
}

/** The card that is shared as an image. Its capture needs an opaque view that is not collapsed. */
export function ReportImage({ member, trend, chartSeries, ref }: ReportImageProps): ReactNode {
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const context = useReportContext();
  const metricColor = palette.metric[trend.kind];
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: palette.surface }}>
      <View style={[styles.header, { backgroundColor: withOpacity(metricColor, 0.08) }]}>
        {!isCompact && <IconTile icon={METRIC_ICONS[trend.kind]} color={metricColor} size={42} />}
        <View style={styles.titles}>
          <AppText variant="subheading">{`${member.name} · ${describeMetric(trend, context)}`}</AppText>
          <AppText variant="caption" isSecondary>
            {`${describeRange(trend.range, context)} · ${describeReadingCount(trend, context)}`}
          </AppText>
        </View>
      </View>
      <View style={styles.body}>
        <ChartLegend series={chartSeries} />
        <TrendChart isInteractive={false} trend={trend} series={chartSeries} plotHeight={PLOT_HEIGHT} />
        <StatisticsTable rows={describeStatistics(trend.series, context)} />
        <View>
          {listKeyFacts(trend, context).map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <AppText variant="caption" isSecondary>
                {label}
              </AppText>
              <AppText variant="captionStrong">{value}</AppText>
            </View>
          ))}
        </View>
      </View>
      <AppText variant="caption" isSecondary style={[styles.footer, { backgroundColor: palette.background }]}>
        {context.t('reports.shortDisclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.card },
  titles: { flex: 1 },
  body: { gap: 6, padding: SPACING.card },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.sm },
});
