import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { getBackupFailure } from '@/storage/backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '@/storage/backup/container';

const FILE_PROBLEMS = ['notABackup', 'newerVersion', 'tooLarge', 'damaged'] as const;

interface RestoreFileStepProps {
  /** Why the previous file was refused. */
  error: Error | null;
  isReading: boolean;
  onChoose: () => void;
}

export function RestoreFileStep({ error, isReading, onChoose }: RestoreFileStepProps): ReactNode {
  const { t } = useTranslation();
  const problem = FILE_PROBLEMS.find((name) => name === getBackupFailure(error)) ?? 'unreadable';
  const button = (
    <AppButton
      icon="folder-open-outline"
      label={t(error ? 'backup.restore.chooseAnother' : 'backup.restore.chooseFile')}
      isLoading={isReading}
      onPress={onChoose}
    />
  );
  return (
    <SubScreen title={t('backup.restore.title')}>
      {error ? (
        <EmptyState
          isProblem
          icon={problem === 'newerVersion' ? 'arrow-up-circle-outline' : 'document-outline'}
          title={t(`backup.restore.problems.${problem}.title`)}
          message={t(`backup.restore.problems.${problem}.message`, { max: MAX_BACKUP_MEGABYTES })}
        >
          {button}
        </EmptyState>
      ) : (
        <EmptyState
          icon="document-lock-outline"
          title={t('backup.restore.chooseTitle')}
          message={t('backup.restore.chooseMessage')}
        >
          {button}
        </EmptyState>
      )}
    </SubScreen>
  );
}
