import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { PhotoFailure } from '@/services/recognizePhoto';

interface PhotoFailureNoticeProps {
  failure: PhotoFailure;
  onRetake: () => void;
}

export function PhotoFailureNotice({ failure, onRetake }: PhotoFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticeCard
      tone="caution"
      icon={failure === 'unavailable' ? 'cloud-offline-outline' : 'eye-off-outline'}
      title={t(`photo.failures.${failure}.title`)}
      message={t(`photo.failures.${failure}.message`)}
      action={{ label: t('photo.retake'), onPress: onRetake }}
    />
  );
}
