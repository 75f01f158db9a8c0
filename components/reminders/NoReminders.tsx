import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';

import { openReminderForm } from './openReminderForm';
import { TemplateList } from './TemplateList';

export function NoReminders(): ReactNode {
  const { t } = useTranslation();
  return (
    <Columns
      first={
        <EmptyState
          icon="alarm-outline"
          title={t('reminders.emptyTitle')}
          message={t('reminders.emptyMessage')}
        />
      }
      second={<TemplateList onSelect={(template) => openReminderForm({ template })} />}
    />
  );
}
