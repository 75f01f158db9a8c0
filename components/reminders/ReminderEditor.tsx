import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/navigation/closeScreen';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { reminderFieldsSchema } from '@/domain/reminder';
import type { ReminderRecords } from '@/storage/loadReminderRecords';

import type { ReminderRouteParams } from './openReminderForm';
import { ReminderForm } from './ReminderForm';

/** A link can carry any text. */
const templateParamSchema = reminderFieldsSchema.shape.template.catch('custom');

/** Shows the form for the route's parameters, or says that the reminder `id` does not exist. */
export function ReminderEditor({
  id,
  template,
  reminders,
  doses,
}: ReminderRouteParams & ReminderRecords): ReactNode {
  const { t } = useTranslation();
  // Read once, so that the form stays mounted and closes itself after deleting the reminder.
  const [reminder] = useState(() => reminders.find((candidate) => candidate.id === id));
  if (id === undefined || reminder)
    return <ReminderForm reminder={reminder} template={templateParamSchema.parse(template)} doses={doses} />;
  return (
    <SubScreen isForm title={t('reminders.form.editTitle')}>
      <EmptyState
        isProblem
        icon="alarm-outline"
        title={t('reminders.form.missingTitle')}
        message={t('reminders.form.missingMessage')}
      >
        <AppButton label={t('common.back')} onPress={closeScreen} />
      </EmptyState>
    </SubScreen>
  );
}
