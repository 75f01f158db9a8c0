import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADII, SPACING } from '@/constants/tokens';
import { getStatusTone, type Status } from '@/domain/status';
import type { Trend } from '@/domain/trends/trend';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatShare } from '@/reports/trendText';

import { LegendDot } from './chart/ChartLegend';

/** The share of readings in each status that occurs, as one bar and as a list. */
export function StatusSharesCard({ trend: { kind, statusShares } }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const shares = statusShares.filter(({ readingCount }) => readingCount > 0);
  if (shares.length === 0) return null;
  const getColor = (status: Status): string => palette.status[getStatusTone(kind, status)].graphic;
  return (
    <GradientCard style={styles.card}>
      <SectionLabel>{t('trends.shares')}</SectionLabel>
      <View style={styles.bar}>
        {shares.map(({ status, readingCount }) => (
          <View
            key={status}
            style={[styles.segment, { flex: readingCount, backgroundColor: getColor(status) }]}
          />
        ))}
      </View>
      {shares.map(({ status, readingCount, ratio }) => (
        <View key={status} accessible style={styles.row}>
          <LegendDot color={getColor(status)} />
          <View style={styles.texts}>
            <AppText variant="callout" style={styles.status}>
              {t(`readings.statuses.${status}`)}
            </AppText>
            <AppText variant="caption" isSecondary>
              {t('readings.readingCount', { count: readingCount })}
            </AppText>
          </View>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.share}>
            {formatShare(ratio)}
          </AppText>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.card },
  bar: { flexDirection: 'row', gap: 3, marginVertical: 2 },
  segment: { minWidth: 6, height: 12, borderRadius: RADII.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  status: { flexShrink: 1 },
  share: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
