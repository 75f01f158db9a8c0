import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { GradientCard } from '@/components/ui/GradientCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SPACING } from '@/constants/tokens';
import type { Member } from '@/domain/member';
import { countDays } from '@/domain/trends/trendRange';
import { useReportContext } from '@/hooks/useReportContext';
import type { TrendSelection } from '@/hooks/useTrendSelection';
import type { TrendScreenData } from '@/reports/loadTrend';
import { describeChildRule, describeStatistics, type StatisticsRow } from '@/reports/trendText';

import { AdviceCard } from './AdviceCard';
import { ChangeCard } from './ChangeCard';
import { ChartCard } from './ChartCard';
import { ExportSheet } from './export/ExportSheet';
import { GlucoseCards } from './GlucoseCards';
import { PressureCards } from './PressureCards';
import { SeriesChips } from './SeriesChips';
import { StatisticCards } from './StatisticCards';
import { StatisticsTable } from './StatisticsTable';
import { StatusSharesCard } from './StatusSharesCard';

function Statistics({ rows, isTable }: { rows: StatisticsRow[]; isTable: boolean }): ReactNode {
  const [row, secondRow] = rows;
  if (!isTable) return row && <StatisticCards row={row} secondRow={secondRow} />;
  return (
    <GradientCard style={styles.tableCard}>
      <StatisticsTable rows={rows} />
    </GradientCard>
  );
}

interface TrendCardsProps {
  data: TrendScreenData;
  member: Member;
  selection: TrendSelection;
}

/** Everything that Trends shows for a range with readings. */
export function TrendCards({
  data: { trend, latestReading },
  member,
  selection,
}: TrendCardsProps): ReactNode {
  const context = useReportContext();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { bodyField } = selection;
  const chartSeries = useMemo(
    () => trend.series.filter(({ field }) => trend.kind !== 'body' || field === bodyField),
    [trend, bodyField],
  );

  const chartAndStatistics = (
    <>
      <ChartCard trend={trend} series={chartSeries} onExport={() => setIsExportOpen(true)}>
        <SeriesChips trend={trend} selection={selection} />
      </ChartCard>
      <Statistics rows={describeStatistics(chartSeries, context)} isTable={trend.kind === 'lipid'} />
    </>
  );
  const insights = (
    <>
      {trend.pressure && <PressureCards summary={trend.pressure} />}
      {trend.glucose && trend.glucoseType !== 'hba1c' && <GlucoseCards summary={trend.glucose} />}
      {trend.childReadingCount > 0 && (
        <NoticeCard
          tone="low"
          icon="information-circle-outline"
          title={context.t('advice.childTitle')}
          message={describeChildRule(trend.kind, context)}
        />
      )}
      {latestReading && <AdviceCard reading={latestReading} member={member} />}
      <ChangeCard rows={describeStatistics(trend.series, context)} dayCount={countDays(trend.range)} />
      <StatusSharesCard trend={trend} />
    </>
  );
  return (
    <>
      <Columns first={chartAndStatistics} second={insights} />
      {isExportOpen && (
        <ExportSheet
          member={member}
          trend={trend}
          chartSeries={chartSeries}
          onDismiss={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tableCard: { paddingTop: SPACING.card, paddingBottom: 6 } });
