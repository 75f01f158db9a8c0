import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { PassphraseTask } from '@/hooks/usePassphraseTask';
import { useSetting } from '@/hooks/useSettings';
import { getBackupFailure } from '@/storage/backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backup/container';
import { MIN_PASSPHRASE_LENGTH, newPassphraseSchema } from '@/storage/backup/passphrase';

import { BackupDateCard } from './BackupDateCard';
import { PassphraseFields } from './PassphraseFields';
import { TaskDialog } from './TaskDialog';

export function BackupForm({ creation }: { creation: PassphraseTask }): ReactNode {
  const { t } = useTranslation();
  const lastBackupAt = useSetting('lastBackupAt');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { errors, isDirty } = formState;
  const submitForm = handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    creation.start(passphrase);
  });

  return (
    <SubScreen
      isWide
      title={t('backup.title')}
      footer={<AppButton icon="lock-closed" label={t('backup.create')} onPress={submitForm} />}
    >
      <Columns
        first={
          <>
            <BackupDateCard label={t('backup.lastBackup')} exportedAt={lastBackupAt}>
              <AppText variant="callout" isSecondary>
                {t('backup.introduction')}
              </AppText>
            </BackupDateCard>
            <NoticeCard
              tone="caution"
              icon="key-outline"
              title={t('backup.warningTitle')}
              message={t('backup.warningMessage')}
            />
          </>
        }
        second={
          <PassphraseFields
            control={control}
            onSubmit={submitForm}
            fields={[
              {
                name: 'passphrase',
                label: t('backup.passphrase'),
                hint: t('backup.passphraseHint', { min: MIN_PASSPHRASE_LENGTH }),
                errorMessage:
                  errors.passphrase && t('backup.passphraseTooShort', { min: MIN_PASSPHRASE_LENGTH }),
              },
              {
                name: 'confirmation',
                label: t('backup.confirmation'),
                errorMessage: errors.confirmation && t('backup.confirmationMismatch'),
              },
            ]}
          />
        }
      />
      {creation.isRunning && (
        <TaskDialog
          title={t('backup.progress.creating')}
          keyPercent={creation.keyPercent}
          stepLabel={t('backup.progress.encrypting')}
          onCancel={creation.cancel}
        />
      )}
      {creation.error && (
        <AppDialog
          title={t('backup.createFailedTitle')}
          message={
            getBackupFailure(creation.error) === 'tooLarge'
              ? t('backup.logTooLarge', { max: MAX_BACKUP_MEGABYTES })
              : t('backup.createFailedMessage')
          }
          actions={[{ label: t('common.close'), onPress: creation.clearError }]}
          onDismiss={creation.clearError}
        />
      )}
      <FormExitGuard hasChanges={isDirty} isFinished={false} />
    </SubScreen>
  );
}
