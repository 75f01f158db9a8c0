import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { StatisticsRow } from '@/reports/trendText';

import { getLineColor } from './chart/lineColors';
import { type Figure, FigureCard } from './FigureCard';

/** A pressure can rise in one value and fall in the other. */
function getChangeIcon(change: string): IconName {
  const hasRisen = change.includes('+');
  const hasFallen = change.includes('−');
  if (hasRisen === hasFallen) return hasRisen ? 'swap-vertical' : 'arrow-forward';
  return hasRisen ? 'trending-up' : 'trending-down';
}

interface ChangeCardProps {
  rows: StatisticsRow[];
  dayCount: number;
}

/** How each average moved since the previous period. It does not judge the direction. */
export function ChangeCard({ rows, dayCount }: ChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const title = t('trends.change.title', { count: dayCount });
  const figures = rows.flatMap(({ field, label, unit, comparison }): Figure[] => {
    if (comparison === null) return [];
    const { change, previousAverage } = comparison;
    const detail = t('trends.change.previousAverage', { average: previousAverage });
    return [
      {
        icon: getChangeIcon(change),
        color: getLineColor(field, palette),
        label,
        value: change,
        unit,
        detail,
      },
    ];
  });
  if (figures.length > 0) return <FigureCard title={title} figures={figures} />;
  return (
    <GradientCard style={styles.card}>
      <SectionLabel>{title}</SectionLabel>
      <AppText variant="callout" isSecondary>
        {t('trends.change.unavailable')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingVertical: SPACING.card } });
