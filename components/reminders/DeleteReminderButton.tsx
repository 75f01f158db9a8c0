import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { hasDoses, type Reminder } from '@/domain/reminder';

interface DeleteReminderButtonProps {
  reminder: Reminder;
  onConfirm: () => void;
}

export function DeleteReminderButton({ reminder, onConfirm }: DeleteReminderButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function confirmDeletion(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <>
      <AppButton
        isDestructive
        variant="outlined"
        icon="trash-outline"
        label={t('reminders.form.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={t('reminders.form.deleteTitle')}
          message={t(
            hasDoses(reminder) ? 'reminders.form.deleteDosesMessage' : 'reminders.form.deleteMessage',
            { title: reminder.title },
          )}
          onDismiss={closeDialog}
          actions={[
            { label: t('common.cancel'), onPress: closeDialog },
            { label: t('common.delete'), onPress: confirmDeletion, isDestructive: true },
          ]}
        />
      )}
    </>
  );
}
