import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import type { ReadingKind } from '@/domain/measurement';
import type { Reading } from '@/domain/reading';
import { type DayRange, getLocalDay } from '@/domain/time';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { ImportPreview } from '@/reports/csv/importPreview';

import { FileCard, KindCounts } from './FileCard';

function summarizeReadings(readings: Reading[]): DayRange & { counts: Record<ReadingKind, number> } {
  const summary = {
    firstDay: Infinity,
    lastDay: -Infinity,
    counts: { bp: 0, glucose: 0, lipid: 0, body: 0 },
  };
  for (const reading of readings) {
    const day = getLocalDay(reading);
    summary.firstDay = Math.min(summary.firstDay, day);
    summary.lastDay = Math.max(summary.lastDay, day);
    summary.counts[reading.kind]++;
  }
  return summary;
}

function getEmptyReason(preview: ImportPreview): 'needsAnswer' | 'noneUsable' | 'allStored' {
  if (!preview.format.isResolved || preview.memberIdsWithoutHeight.size > 0) return 'needsAnswer';
  return preview.duplicateRows.length > 0 ? 'allStored' : 'noneUsable';
}

export function ImportSummary({
  fileName,
  preview,
}: {
  fileName: string;
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { readings, skippedRows, duplicateRows } = preview;
  const summary = useMemo(() => summarizeReadings(readings), [readings]);

  if (readings.length === 0) {
    return (
      <FileCard name={fileName}>
        <AppText isSecondary>{t(`csv.preview.${getEmptyReason(preview)}`)}</AppText>
      </FileCard>
    );
  }
  const firstDay = dates.formatDay(summary.firstDay, 'full');
  const lastDay = dates.formatDay(summary.lastDay, 'full');
  const omissions = [
    { label: t('csv.preview.skipped'), count: skippedRows.length },
    { label: t('csv.preview.duplicates'), count: duplicateRows.length },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, value: t('common.number', { value: count }) }));
  return (
    <FileCard name={fileName}>
      <View accessible>
        <ValueWithUnit
          variant="numberLarge"
          value={t('common.number', { value: readings.length })}
          unit={t('csv.preview.ready', { count: readings.length })}
        />
        <AppText variant="callout" isSecondary>
          {firstDay === lastDay ? firstDay : t('csv.preview.dayRange', { firstDay, lastDay })}
        </AppText>
        {omissions.length > 0 && (
          <AppText variant="callout" isSecondary>
            {omissions.map((omission) => t('common.labelWithValue', omission)).join(' · ')}
          </AppText>
        )}
      </View>
      <KindCounts getCount={(kind) => summary.counts[kind]} />
    </FileCard>
  );
}
