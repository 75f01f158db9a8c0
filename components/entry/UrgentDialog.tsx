import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { UrgentNotice } from '@/components/readings/UrgentNotice';
import { AppDialog } from '@/components/ui/AppDialog';
import type { Reading } from '@/domain/reading';
import type { UrgentCondition } from '@/domain/urgentNotice';
import { useReadingSummary } from '@/hooks/useReadingSummary';

interface UrgentDialogProps {
  reading: Reading;
  condition: UrgentCondition;
  onDismiss: () => void;
}

/** Follows the save of an urgent reading. */
export function UrgentDialog({ reading, condition, onDismiss }: UrgentDialogProps): ReactNode {
  const { t } = useTranslation();
  const summary = useReadingSummary(reading);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <AppDialog
      title={t('entry.savedTitle')}
      onDismiss={onDismiss}
      actions={[{ label: t('urgent.dismiss'), onPress: onDismiss }]}
    >
      <UrgentNotice condition={condition} summary={summary} />
    </AppDialog>
  );
}
