import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Columns } from '@/components/ui/Columns';
import { READING_KINDS } from '@/domain/measurement';
import type { TrendSelection } from '@/hooks/useTrendSelection';

import { RangeControl } from './RangeControl';

export function TrendControls({ selection }: { selection: TrendSelection }): ReactNode {
  const { t } = useTranslation();
  const { filter, rangeChoice, selectKind, selectRange } = selection;
  return (
    <Columns
      first={
        <ChoiceChips
          label={t('readings.metric')}
          choices={READING_KINDS.map((kind) => ({ value: kind, label: t(`readings.shortKinds.${kind}`) }))}
          value={filter.kind}
          onChange={selectKind}
        />
      }
      second={<RangeControl choice={rangeChoice} range={filter.range} onChange={selectRange} />}
    />
  );
}
