import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlainScreen } from '@/components/navigation/PlainScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PlainScreen>
      <EmptyState
        isProblem
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      >
        <AppButton label={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </PlainScreen>
  );
}
