import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectedMemberChip } from '@/components/members/MemberChip';
import { TabScreen } from '@/components/navigation/TabScreen';
import { DeliveryBanner } from '@/components/reminders/DeliveryNotices';
import { CardEntry } from '@/components/ui/CardEntry';
import { Columns } from '@/components/ui/Columns';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useFamily } from '@/context/FamilyContext';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useScreenQuery } from '@/hooks/useStorageQuery';
import { type HomeSummary, loadHomeSummary } from '@/storage/loadHomeSummary';

import { FamilyCard } from './FamilyCard';
import { GlucoseAndBmiCards } from './GlucoseAndBmiCards';
import { HomeNotices } from './HomeNotices';
import { LipidCard } from './LipidCard';
import { PressureCard } from './PressureCard';
import { RecentReadings } from './RecentReadings';

function HomeCards({ summary }: { summary: HomeSummary }): ReactNode {
  const { hasTwoColumns, isShort } = useLayout();
  const mainCards = (
    <>
      <CardEntry index={0}>
        <FamilyCard checkIn={summary.checkIn} />
      </CardEntry>
      <CardEntry index={1}>
        <PressureCard recentReadings={summary.recentPressures} />
      </CardEntry>
    </>
  );
  const otherCards = (
    <>
      <CardEntry index={2}>
        <GlucoseAndBmiCards glucose={summary.latestGlucose} body={summary.latestBody} />
      </CardEntry>
      <CardEntry index={3}>
        <LipidCard reading={summary.latestLipids} />
      </CardEntry>
    </>
  );
  const isTablet = hasTwoColumns && !isShort;
  return (
    <>
      <HomeNotices readings={summary.noticeCandidates} />
      <DeliveryBanner isCriticalOnly />
      {isTablet && summary.recentReadings.length > 0 ? (
        <Columns
          first={
            <>
              {mainCards}
              {otherCards}
            </>
          }
          second={<RecentReadings readings={summary.recentReadings} />}
        />
      ) : (
        <Columns first={mainCards} second={otherCards} />
      )}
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
