import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { AddReminderButton } from '@/components/reminders/AddReminderButton';
import { ReminderOverview } from '@/components/reminders/ReminderOverview';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useReminderRecords } from '@/hooks/useReminderRecords';

export default function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReminderRecords();
  return (
    <TabScreen title={t('common.tabs.reminders')} control={<AddReminderButton />}>
      {query.data ? <ReminderOverview {...query.data} /> : <QueryFallback query={query} />}
    </TabScreen>
  );
}
