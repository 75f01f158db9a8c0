import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { FlatCard } from '@/components/ui/FlatCard';
import { PointList } from '@/components/ui/PointList';

const POINTS = [
  { key: 'records', icon: 'lock-closed', hue: 'green' },
  { key: 'photos', icon: 'camera', hue: 'blue' },
  { key: 'reminders', icon: 'alarm', hue: 'amber' },
  { key: 'sharing', icon: 'share-social', hue: 'teal' },
  { key: 'crashes', icon: 'bug', hue: 'purple' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const points = POINTS.map(({ key, ...look }) => ({
    ...look,
    ...t(`settings.privacyPoints.${key}`, { returnObjects: true }),
  }));
  return (
    <SubScreen title={t('settings.privacy')}>
      <FlatCard>
        <PointList points={points} />
      </FlatCard>
    </SubScreen>
  );
}
