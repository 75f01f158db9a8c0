import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { GradientCard } from '@/components/ui/GradientCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { METRIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { READING_KINDS } from '@/domain/measurement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useScreenQuery } from '@/hooks/useStorageQuery';

function TotalCard({ label, total }: { label: string; total: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientCard accessible style={styles.totalCard}>
      <AppText variant="numberMedium">{t('common.number', { value: total })}</AppText>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
    </GradientCard>
  );
}

/** A member's totals, with links to their trends and their full history. */
export function MemberStatistics({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { selectMember } = useFamily();
  const dates = useDateFormatter();
  const today = useToday();
  const statistics = useScreenQuery(['memberStatistics', memberId, today], async ({ activity }) => ({
    totals: await activity.countByKind(memberId),
    streakDayCount: await activity.calculateStreak(memberId, today),
  }));
  if (!statistics.data) return <QueryFallback query={statistics} />;
  const { totals, streakDayCount } = statistics.data;

  function openTab(href: Href): void {
    selectMember(memberId);
    router.dismissTo(href);
  }

  return (
    <>
      <View style={styles.totals}>
        <TotalCard
          label={t('members.totalReadings')}
          total={totals.reduce((sum, total) => sum + total.readingCount, 0)}
        />
        <TotalCard label={t('members.streak')} total={streakDayCount} />
      </View>
      <Section title={t('members.byMetric')}>
        <FlatCard hasRows>
          {READING_KINDS.map((kind) => {
            const total = totals.find((candidate) => candidate.kind === kind);
            return (
              <ListRow
                key={kind}
                leading={<IconTile icon={METRIC_ICONS[kind]} color={palette.metric[kind]} />}
                title={t(`readings.kinds.${kind}`)}
                subtitle={total && t('members.since', { date: dates.formatDay(total.firstDay, 'short') })}
                value={t('readings.readingCount', { count: total?.readingCount ?? 0 })}
                onPress={() => openTab({ pathname: '/trends', params: { kind } })}
              />
            );
          })}
        </FlatCard>
      </Section>
      <AppButton
        variant="outlined"
        icon="list"
        label={t('members.viewHistory')}
        onPress={() => openTab('/history')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.card },
  totalCard: { flexGrow: 1, minWidth: '45%', paddingVertical: SPACING.card },
});
