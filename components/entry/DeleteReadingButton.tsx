import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import type { Reading } from '@/domain/reading';
import { useReadingSummary } from '@/hooks/useReadingSummary';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useToast } from '@/hooks/useToast';
import { playDeleteHaptic } from '@/services/haptics';

interface DeleteReadingButtonProps {
  reading: Reading;
  onDeleted: () => void;
}

export function DeleteReadingButton({ reading, onDeleted }: DeleteReadingButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const summary = useReadingSummary(reading);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useStorageMutation((storage) => storage.readings.delete(reading.id), {
    onSuccess() {
      playDeleteHaptic();
      showToast(t('entry.deleted'));
      onDeleted();
    },
  });

  function askToDelete(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <>
      <AppButton
        variant="outlined"
        icon="trash-outline"
        isDestructive
        label={t('entry.delete')}
        isLoading={deletion.isPending}
        onPress={askToDelete}
      />
      {isConfirming && (
        <AppDialog
          title={t('entry.deleteTitle')}
          message={t('entry.deleteMessage', { summary })}
          onDismiss={() => setIsConfirming(false)}
          actions={[
            { label: t('common.cancel'), onPress: () => setIsConfirming(false) },
            { label: t('common.delete'), onPress: confirmDeletion, isDestructive: true },
          ]}
        />
      )}
    </>
  );
}
