import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SelectedMemberChip } from '@/components/members/MemberChip';
import { TabScreen } from '@/components/navigation/TabScreen';
import { CardEntry } from '@/components/ui/CardEntry';
import { Columns } from '@/components/ui/Columns';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useScreenQuery } from '@/hooks/useStorageQuery';
import { type HomeSummary, loadHomeSummary } from '@/storage/loadHomeSummary';

import { FamilyCard } from './FamilyCard';
import { HalfWidthCard } from './HalfWidthCard';
import { HomeNotices } from './HomeNotices';
import { LipidCard } from './LipidCard';
import { PressureCard } from './PressureCard';

function HomeCards({ summary }: { summary: HomeSummary }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <>
      <HomeNotices readings={summary.noticeCandidates} />
      <Columns
        first={
          <>
            <CardEntry index={0}>
              <FamilyCard checkIn={summary.checkIn} />
            </CardEntry>
            <CardEntry index={1}>
              <PressureCard recentReadings={summary.recentPressures} />
            </CardEntry>
          </>
        }
        second={
          <>
            <CardEntry index={2} style={[styles.pair, !isCompact && styles.sideBySide]}>
              <HalfWidthCard kind="glucose" reading={summary.latestGlucose} />
              <HalfWidthCard kind="body" reading={summary.latestBody} />
            </CardEntry>
            <CardEntry index={3}>
              <LipidCard reading={summary.latestLipids} />
            </CardEntry>
          </>
        }
      />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useFamily().selectedMember.id;
  const today = useToday();
  const summary = useScreenQuery(
    ['home', memberId, today],
    (storage) => loadHomeSummary(storage, memberId, today),
    {
      placeholderData: keepPreviousData,
    },
  );
  return (
    <TabScreen title={t('common.tabs.index')} control={<SelectedMemberChip />}>
      {summary.isSuccess ? <HomeCards summary={summary.data} /> : <QueryFallback query={summary} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.card },
  sideBySide: { flexDirection: 'row' },
});
