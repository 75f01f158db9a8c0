import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { FlatCard } from '@/components/ui/FlatCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { PointList } from '@/components/ui/PointList';

const POINTS = [
  { key: 'ranges', icon: 'medkit', hue: 'teal' },
  { key: 'children', icon: 'happy', hue: 'amber' },
  { key: 'photos', icon: 'camera', hue: 'blue' },
  { key: 'emergency', icon: 'call', hue: 'rose' },
] as const;

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const points = POINTS.map(({ key, ...look }) => ({
    ...look,
    ...t(`settings.disclaimerPoints.${key}`, { returnObjects: true }),
  }));
  return (
    <SubScreen title={t('settings.disclaimer')}>
      <NoticeCard tone="low" icon="information-circle" message={t('common.disclaimer')} />
      <FlatCard>
        <PointList points={points} />
      </FlatCard>
    </SubScreen>
  );
}
