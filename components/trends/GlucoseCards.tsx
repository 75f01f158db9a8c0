import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { METRIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import type { GlucoseSummary } from '@/domain/trends/glucoseSummary';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { formatAverage, getFieldUnit } from '@/reports/fieldText';
import { describeHba1c, MISSING_VALUE } from '@/reports/trendText';

import { type Figure, FigureCard } from './FigureCard';

function TypeAveragesCard({ byType }: Pick<GlucoseSummary, 'byType'>): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const { t, units } = context;
  return (
    <GradientCard style={styles.card}>
      <SectionLabel>{t('trends.byType')}</SectionLabel>
      {byType.map(({ glucoseType, average, count }, index) => (
        <View
          key={glucoseType}
          accessible
          style={[styles.row, index > 0 && { borderTopWidth: 1, borderTopColor: palette.outline }]}
        >
          <View style={styles.label}>
            <AppText>{t(`readings.glucoseTypes.${glucoseType}`)}</AppText>
            <AppText variant="caption" isSecondary>
              {t('readings.readingCount', { count })}
            </AppText>
          </View>
          <ValueWithUnit
            variant="numberSmall"
            value={formatAverage(average, 'glucose', units)}
            unit={getFieldUnit('glucose', context)}
          />
        </View>
      ))}
    </GradientCard>
  );
}

/** The number of lows, the latest HbA1c, and the average of each measurement type. */
export function GlucoseCards({
  summary: { byType, lows, latestHba1c },
}: {
  summary: GlucoseSummary;
}): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const { t } = context;
  const hba1c = latestHba1c && describeHba1c(latestHba1c, context);
  const figures: Figure[] = [
    {
      icon: 'arrow-down-circle',
      color: palette.status.low.text,
      label: t('trends.lows'),
      value: String(lows.length),
      detail: t('reports.inThisPeriod'),
    },
    {
      icon: METRIC_ICONS.glucose,
      color: palette.hue.rose.graphic,
      label: t('trends.latestHba1c'),
      value: hba1c?.value ?? MISSING_VALUE,
      detail: hba1c?.date ?? t('trends.notRecorded'),
    },
  ];
  return (
    <>
      <FigureCard figures={figures} />
      {byType.length > 0 && <TypeAveragesCard byType={byType} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.card, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
