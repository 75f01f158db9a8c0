import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import type { ReminderRouteParams } from '@/components/reminders/openReminderForm';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useReminderRecords } from '@/hooks/useReminderRecords';

export default function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, template } = useLocalSearchParams<ReminderRouteParams>();
  const query = useReminderRecords();
  if (query.data) return <ReminderEditor key={id ?? template} id={id} template={template} {...query.data} />;
  return (
    <SubScreen isForm title={t(id === undefined ? 'reminders.form.addTitle' : 'reminders.form.editTitle')}>
      <QueryFallback query={query} />
    </SubScreen>
  );
}
