import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { UrgentCondition } from '@/domain/urgentNotice';
import { useAppTheme } from '@/hooks/useAppTheme';

interface UrgentNoticeProps {
  condition: UrgentCondition;
  /** The reading that the notice is about, such as `190/125 mmHg · Today 07:42`. */
  summary: string;
  onDismiss?: () => void;
}

/** Says what to do now, and which symptoms mean calling emergency services. */
export function UrgentNotice({ condition, summary, onDismiss }: UrgentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const color = useAppTheme().palette.status.danger.text;
  return (
    <NoticeCard
      tone="danger"
      icon="warning"
      title={t(`urgent.${condition}.title`)}
      action={onDismiss && { label: t('urgent.dismiss'), onPress: onDismiss }}
    >
      <AppText variant="captionStrong" color={color}>
        {summary}
      </AppText>
      <AppText variant="callout">{t(`urgent.${condition}.action`)}</AppText>
      <AppText variant="callout">{t(`urgent.${condition}.emergency`)}</AppText>
    </NoticeCard>
  );
}
