import type { ReactNode } from 'react';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { PressureSummary } from '@/domain/trends/pressureSummary';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { describeDayParts, describeHomeLimit } from '@/reports/trendText';

import { type Figure, FigureCard } from './FigureCard';

/** The morning and evening averages, and the note on the limit for home readings. */
export function PressureCards({ summary }: { summary: PressureSummary }): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const { t } = context;
  const figures = describeDayParts(summary, context).map(
    ({ dayPart, label, average, readingCount }): Figure => ({
      icon: dayPart === 'morning' ? 'sunny' : 'moon',
      color: dayPart === 'morning' ? palette.hue.amber.graphic : palette.line.diastolic,
      label,
      value: average,
      detail: t('readings.readingCount', { count: readingCount }),
    }),
  );
  return (
    <>
      <FigureCard figures={figures} />
      {summary.reachesHomeLimit && (
        <NoticeCard
          tone="caution"
          icon="home-outline"
          title={describeHomeLimit(context)}
          message={t('trends.homeLimit.message')}
        />
      )}
    </>
  );
}
