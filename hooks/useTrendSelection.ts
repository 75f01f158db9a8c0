import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type GlucoseType, READING_KINDS, type ReadingKind } from '@/domain/measurement';
import { type DayRange, getTrailingRange } from '@/domain/time';
import type { BodyField } from '@/domain/trends/seriesField';
import type { TrendFilter } from '@/domain/trends/trend';

import { useToday } from './useClock';

const DEFAULT_DAY_COUNT = 30;

/** A number of days that ends today, or a fixed range. */
export type RangeChoice = number | DayRange;

export interface TrendSelection {
  filter: TrendFilter;
  rangeChoice: RangeChoice;
  bodyField: BodyField;
  selectKind: (kind: ReadingKind) => void;
  selectRange: (rangeChoice: RangeChoice) => void;
  selectGlucoseType: (glucoseType: GlucoseType | null) => void;
  selectBodyField: (bodyField: BodyField) => void;
}

export function useTrendSelection(): TrendSelection {
  const today = useToday();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = READING_KINDS.find((candidate) => candidate === params.kind) ?? 'bp';
  const [rangeChoice, selectRange] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [glucoseType, selectGlucoseType] = useState<GlucoseType | null>(null);
  const [bodyField, selectBodyField] = useState<BodyField>('weightKg');
  return {
    filter: {
      kind,
      glucoseType: kind === 'glucose' ? glucoseType : null,
      range: typeof rangeChoice === 'number' ? getTrailingRange(today, rangeChoice) : rangeChoice,
    },
    rangeChoice,
    bodyField,
    selectKind: (nextKind) => router.setParams({ kind: nextKind }),
    selectRange,
    selectGlucoseType,
    selectBodyField,
  };
}
