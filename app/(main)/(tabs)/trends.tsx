import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectedMemberChip } from '@/components/members/MemberChip';
import { TabScreen } from '@/components/navigation/TabScreen';
import { TrendContent } from '@/components/trends/TrendContent';
import { TrendControls } from '@/components/trends/TrendControls';
import { useTrendSelection } from '@/hooks/useTrendSelection';

export default function TrendsRoute(): ReactNode {
  const { t } = useTranslation();
  const selection = useTrendSelection();
  return (
    <TabScreen title={t('common.tabs.trends')} control={<SelectedMemberChip />}>
      <TrendControls selection={selection} />
      <TrendContent selection={selection} />
    </TabScreen>
  );
}
