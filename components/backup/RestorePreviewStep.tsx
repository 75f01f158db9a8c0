import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { Columns } from '@/components/ui/Columns';
import { RadioList } from '@/components/ui/RadioList';
import { Section } from '@/components/ui/Section';
import { MAX_MEMBER_COUNT } from '@/domain/member';
import { useMembers } from '@/hooks/useMembers';
import { type RestoreResult, useRestore } from '@/hooks/useRestore';
import { getBackupFailure } from '@/storage/backup/BackupError';
import { type BackupDocument, countRecords } from '@/storage/backup/document';
import { RESTORE_MODES, type RestoreMode } from '@/storage/backup/restoreBackup';

import { BackupDateCard } from './BackupDateCard';
import { BackupMemberList } from './BackupMemberList';
import { RecordCountGrid } from './RecordCountGrid';
import { TaskDialog } from './TaskDialog';

interface RestorePreviewStepProps {
  document: BackupDocument;
  onRestored: (result: RestoreResult) => void;
}

/** Shows what the backup holds, and writes it once the user agrees. */
export function RestorePreviewStep({ document, onRestored }: RestorePreviewStepProps): ReactNode {
  const { t } = useTranslation();
  // The members as they were on arrival: the restore itself changes them before this step closes.
  const [members] = useState(useMembers().data);
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [isConfirming, setIsConfirming] = useState(false);
  const restore = useRestore(onRestored);
  usePreventRemove(restore.isPending, () => undefined);

  const isRecovery = members === undefined;
  const hasMembers = !isRecovery && members.length > 0;
  const confirmation = isRecovery ? 'recover' : 'replace';
  const problem = getBackupFailure(restore.error) === 'tooManyMembers' ? 'tooManyMembers' : 'writeFailed';

  function startRestore(): void {
    setIsConfirming(false);
    restore.mutate({ document, mode, canArchiveDatabase: isRecovery });
  }

  return (
    <SubScreen
      isWide
      title={t('backup.restore.title')}
      footer={
        <AppButton
          label={t(hasMembers ? `backup.restore.modes.${mode}.action` : 'backup.restore.action')}
          isDestructive={mode === 'replace'}
          isDisabled={restore.isPending}
          onPress={isRecovery || mode === 'replace' ? () => setIsConfirming(true) : startRestore}
        />
      }
    >
      <Columns
        first={
          <>
            <BackupDateCard label={t('backup.restore.madeAt')} exportedAt={document.exportedAt}>
              <Divider />
              <RecordCountGrid counts={countRecords(document)} />
            </BackupDateCard>
            {hasMembers && (
              <Section title={t('backup.restore.modeLabel')}>
                <RadioList
                  label={t('backup.restore.modeLabel')}
                  value={mode}
                  onChange={setMode}
                  choices={RESTORE_MODES.map((value) => ({
                    value,
                    label: t(`backup.restore.modes.${value}.label`),
                    description: t(`backup.restore.modes.${value}.description`),
                  }))}
                />
              </Section>
            )}
          </>
        }
        second={<BackupMemberList document={document} />}
      />
      {isConfirming && (
        <AppDialog
          title={t(`backup.restore.confirmations.${confirmation}.title`)}
          message={t(`backup.restore.confirmations.${confirmation}.message`)}
          onDismiss={() => setIsConfirming(false)}
          actions={[
            { label: t('common.cancel'), onPress: () => setIsConfirming(false) },
            {
              label: t(`backup.restore.confirmations.${confirmation}.action`),
              isDestructive: !isRecovery,
              onPress: startRestore,
            },
          ]}
        />
      )}
      {restore.isPending && (
        <TaskDialog
          title={t('backup.progress.restoring')}
          keyPercent={null}
          stepLabel={t('backup.progress.writing')}
        />
      )}
      {restore.isError && (
        <AppDialog
          title={t(`backup.restore.problems.${problem}.title`)}
          message={t(`backup.restore.problems.${problem}.message`, { max: MAX_MEMBER_COUNT })}
          actions={[{ label: t('common.close'), onPress: restore.reset }]}
          onDismiss={restore.reset}
        />
      )}
    </SubScreen>
  );
}
