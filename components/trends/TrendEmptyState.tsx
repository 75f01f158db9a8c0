import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Member } from '@/domain/member';
import { limitRange } from '@/domain/trends/trendRange';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { TrendSelection } from '@/hooks/useTrendSelection';
import type { TrendScreenData } from '@/reports/loadTrend';

import { SeriesChips } from './SeriesChips';

interface TrendEmptyStateProps {
  data: TrendScreenData;
  member: Member;
  selection: TrendSelection;
}

/** Offers the readings outside the range if there are any, and a new reading in any case. */
export function TrendEmptyState({ data, member, selection }: TrendEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { trend, latestReading, recordedRange } = data;
  const hasOtherReadings = latestReading !== null;
  const addButton = (
    <AppButton
      variant={recordedRange === null ? 'filled' : 'text'}
      icon="add"
      label={t('readings.addReading')}
      onPress={() => openReadingForm({ kind: trend.kind })}
    />
  );
  return (
    <>
      {(hasOtherReadings || trend.glucoseType !== null) && (
        <SeriesChips trend={trend} selection={selection} />
      )}
      {recordedRange === null ? (
        <EmptyState
          icon="analytics"
          title={t('trends.empty.title')}
          message={
            hasOtherReadings
              ? t('trends.empty.typeMessage')
              : t('trends.empty.message', { name: member.name })
          }
        >
          {addButton}
        </EmptyState>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('trends.empty.rangeTitle')}
          message={t('trends.empty.latestDay', { date: formatDay(recordedRange.lastDay, 'full') })}
        >
          <AppButton
            label={t('trends.empty.showRecorded')}
            onPress={() => selection.selectRange(limitRange(recordedRange))}
          />
          {addButton}
        </EmptyState>
      )}
    </>
  );
}
