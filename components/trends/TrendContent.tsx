import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { useFamily } from '@/context/FamilyContext';
import { useTrendQuery } from '@/hooks/useTrendQuery';
import type { TrendSelection } from '@/hooks/useTrendSelection';

import { TrendCards } from './TrendCards';
import { TrendEmptyState } from './TrendEmptyState';

export function TrendContent({ selection }: { selection: TrendSelection }): ReactNode {
  const { selectedMember } = useFamily();
  const query = useTrendQuery(selectedMember, selection.filter);
  if (query.data === undefined) return <QueryFallback query={query} />;
  const Content = query.data.trend.readings.length === 0 ? TrendEmptyState : TrendCards;
  return <Content data={query.data} member={selectedMember} selection={selection} />;
}
