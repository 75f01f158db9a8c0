import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/ui/Choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { GLUCOSE_TYPES, type GlucoseType } from '@/domain/measurement';
import { BODY_FIELDS } from '@/domain/trends/seriesField';
import type { Trend } from '@/domain/trends/trend';
import type { TrendSelection } from '@/hooks/useTrendSelection';

type TypeOrAll = GlucoseType | 'all';

interface SeriesChipsProps {
  trend: Trend;
  selection: TrendSelection;
}

/** Chooses what the chart shows: a glucose type that the range holds, HbA1c, or one of the body's values. */
export function SeriesChips({ trend, selection }: SeriesChipsProps): ReactNode {
  const { t } = useTranslation();
  if (trend.kind === 'body' && trend.readings.length > 0) {
    return (
      <ChoiceChips
        label={t('trends.bodyField')}
        choices={BODY_FIELDS.map((field) => ({ value: field, label: t(`readings.fields.${field}`) }))}
        value={selection.bodyField}
        onChange={selection.selectBodyField}
      />
    );
  }
  if (trend.glucose === null) return null;

  const offeredTypes = [
    ...trend.glucose.byType.map(({ glucoseType }) => glucoseType),
    trend.glucoseType,
    'hba1c',
  ];
  const choices: Choice<TypeOrAll>[] = [
    { value: 'all', label: t('trends.allTypes') },
    ...GLUCOSE_TYPES.filter((type) => offeredTypes.includes(type)).map((type) => ({
      value: type,
      label: t(`readings.glucoseTypes.${type}`),
    })),
  ];
  return (
    <ChoiceChips<TypeOrAll>
      label={t('trends.glucoseType')}
      choices={choices}
      value={trend.glucoseType ?? 'all'}
      onChange={(value) => selection.selectGlucoseType(value === 'all' ? null : value)}
    />
  );
}
