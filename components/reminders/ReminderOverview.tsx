import type { ReactNode } from 'react';

import { CardEntry } from '@/components/ui/CardEntry';
import { Columns } from '@/components/ui/Columns';
import { findUpcomingReminder, listDailyDoses } from '@/domain/reminderOverview';
import { useCurrentMinute } from '@/hooks/useClock';
import type { ReminderRecords } from '@/storage/loadReminderRecords';

import { DeliveryBanner, PowerManagerLink } from './DeliveryNotices';
import { DoseList } from './DoseList';
import { NextReminderCard } from './NextReminderCard';
import { NoReminders } from './NoReminders';
import { ReminderList } from './ReminderList';

export function ReminderOverview({ reminders, doses }: ReminderRecords): ReactNode {
  const now = useCurrentMinute();
  if (reminders.length === 0) return <NoReminders />;
  return (
    <>
      <DeliveryBanner />
      <CardEntry index={0}>
        <Columns
          first={
            <>
              <NextReminderCard upcoming={findUpcomingReminder(reminders, doses, now)} now={now} />
              <DoseList doses={listDailyDoses(reminders, doses, now)} />
            </>
          }
          second={
            <>
              <ReminderList reminders={reminders} now={now} />
              <PowerManagerLink />
            </>
          }
        />
      </CardEntry>
    </>
  );
}
