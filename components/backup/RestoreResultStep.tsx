import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/navigation/closeScreen';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import type { RestoreResult } from '@/hooks/useRestore';

import { ResultCard } from './ResultCard';

export function RestoreResultStep({ outcome, counts }: RestoreResult): ReactNode {
  const { t } = useTranslation();
  return (
    <SubScreen
      title={t('backup.restore.title')}
      footer={<AppButton label={t('common.done')} onPress={closeScreen} />}
    >
      <ResultCard
        title={t(`backup.restore.outcomes.${outcome}.title`)}
        message={t(`backup.restore.outcomes.${outcome}.message`)}
        counts={outcome === 'unchanged' ? undefined : counts}
      />
    </SubScreen>
  );
}
