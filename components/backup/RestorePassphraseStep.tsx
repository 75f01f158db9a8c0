import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import type { PickedBackup } from '@/hooks/useBackupPicker';
import { usePassphraseTask } from '@/hooks/usePassphraseTask';
import { getBackupFailure } from '@/storage/backup/BackupError';
import type { BackupDocument } from '@/storage/backup/document';
import { enteredPassphraseSchema } from '@/storage/backup/passphrase';
import { decryptBackup } from '@/storage/backup/readBackup';

import { FileCard } from './FileCard';
import { PassphraseFields } from './PassphraseFields';
import { RestoreFileStep } from './RestoreFileStep';
import { TaskDialog } from './TaskDialog';

interface RestorePassphraseStepProps {
  backup: PickedBackup;
  onChooseFile: () => void;
  onDecrypted: (document: BackupDocument) => void;
}

export function RestorePassphraseStep({
  backup: { name, byteCount, container },
  onChooseFile,
  onDecrypted,
}: RestorePassphraseStepProps): ReactNode {
  const { t } = useTranslation();
  const decryption = usePassphraseTask({
    getKeyParameters: () => container.keyParameters,
    run: (key, signal) => decryptBackup(container, key, signal),
    onSuccess: onDecrypted,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(enteredPassphraseSchema),
    defaultValues: { passphrase: '' },
  });
  const submitForm = handleSubmit(({ passphrase }) => {
    Keyboard.dismiss();
    decryption.start(passphrase);
  });

  if (decryption.error && getBackupFailure(decryption.error) !== 'wrongPassphrase') {
    return <RestoreFileStep error={decryption.error} isReading={false} onChoose={onChooseFile} />;
  }
  const requiredMessage = formState.errors.passphrase && t('validation.required');
  const refusalMessage = decryption.error ? t('backup.restore.wrongPassphrase') : undefined;
  return (
    <SubScreen
      title={t('backup.restore.title')}
      footer={<AppButton icon="lock-open" label={t('backup.restore.open')} onPress={submitForm} />}
    >
      <FileCard name={name} byteCount={byteCount} />
      <AppText isSecondary style={styles.prompt}>
        {t('backup.restore.passphrasePrompt')}
      </AppText>
      <PassphraseFields
        control={control}
        onSubmit={submitForm}
        fields={[
          {
            name: 'passphrase',
            label: t('backup.passphrase'),
            errorMessage: requiredMessage ?? refusalMessage,
          },
        ]}
      />
      <AppButton variant="text" label={t('backup.restore.chooseAnother')} onPress={onChooseFile} />
      {decryption.isRunning && (
        <TaskDialog
          title={t('backup.progress.opening')}
          keyPercent={decryption.keyPercent}
          stepLabel={t('backup.progress.decrypting')}
          onCancel={decryption.cancel}
        />
      )}
    </SubScreen>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: SPACING.xs } });
