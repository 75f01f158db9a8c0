import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/ui/AppDialog';
import { ProgressStatus } from '@/components/ui/ProgressStatus';

interface TaskDialogProps {
  title: string;
  /** The progress of key derivation, or `null` for the step that follows it, whose duration is unknown. */
  keyPercent: number | null;
  /** Names the step that follows key derivation. */
  stepLabel: string;
  /** Leave it out for a task that cannot be cancelled. */
  onCancel?: () => void;
}

/** Covers the screen during a task. Only its button cancels, so that a stray tap loses no progress. */
export function TaskDialog({ title, keyPercent, stepLabel, onCancel }: TaskDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      message={t('backup.progress.keepOpen')}
      actions={onCancel ? [{ label: t('common.cancel'), onPress: onCancel }] : []}
      onDismiss={() => undefined}
    >
      {keyPercent === null ? (
        <ProgressStatus label={stepLabel} />
      ) : (
        <ProgressStatus label={t('backup.progress.derivingKey')} fraction={keyPercent / 100} />
      )}
    </AppDialog>
  );
}
