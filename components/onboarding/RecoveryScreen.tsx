import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlainScreen } from '@/components/navigation/PlainScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMembers } from '@/hooks/useMembers';
import { useToast } from '@/hooks/useToast';
import { StorageOpenError } from '@/storage/StorageOpenError';

/** Shown instead of the log when the database does not open. It changes nothing by itself. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = useMembers();
  const showToast = useToast();
  const failure = error instanceof StorageOpenError ? error.failure : 'unknown';

  async function retryOpening(): Promise<void> {
    const { isError } = await refetch();
    if (isError) showToast(t('onboarding.recovery.stillFailing'));
  }

  return (
    <PlainScreen>
      <EmptyState
        isProblem
        icon="key-outline"
        title={t('onboarding.recovery.title')}
        message={t(`onboarding.recovery.${failure}`)}
      >
        <AppButton label={t('common.retry')} isLoading={isFetching} onPress={retryOpening} />
        <AppButton
          variant="outlined"
          label={t('onboarding.restore')}
          onPress={() => router.navigate('/restore')}
        />
      </EmptyState>
    </PlainScreen>
  );
}
