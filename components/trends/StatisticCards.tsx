import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { STATISTIC_NAMES, type StatisticsRow } from '@/reports/trendText';

interface StatisticCardsProps {
  row: StatisticsRow;
  /** Shown below each value instead of the unit, such as the pulse below the pressure. */
  secondRow?: StatisticsRow;
}

/** The average, maximum and minimum, each on its own card. */
export function StatisticCards({ row, secondRow }: StatisticCardsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.cards, !isCompact && styles.row]}>
      {STATISTIC_NAMES.map((name) => {
        const label = t(`trends.statistics.${name}`);
        const secondValue = secondRow && `${secondRow[name]} ${secondRow.unit}`;
        const spokenValue = [`${row[name]} ${row.unit}`, secondValue].filter(Boolean).join(', ');
        return (
          <GradientCard
            key={name}
            accessible
            role="group"
            aria-label={t('common.labelWithValue', { label, value: spokenValue })}
            style={styles.card}
          >
            <AppText variant="caption" isSecondary>
              {label}
            </AppText>
            <AppText variant="numberSmall" numberOfLines={1}>
              {row[name]}
            </AppText>
            <AppText variant="caption" isSecondary>
              {secondValue ?? row.unit}
            </AppText>
          </GradientCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1, minWidth: '30%', padding: SPACING.card },
});
