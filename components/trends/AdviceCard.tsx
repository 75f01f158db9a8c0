import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import { getStatusTone, listLipidValues } from '@/domain/status';
import { findAdviceKey } from '@/domain/trends/advice';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { describeReading } from '@/locales/readingText';
import { formatFieldValue, getFieldLabel, getFieldUnit } from '@/reports/fieldText';
import type { ReportContext } from '@/reports/ReportContext';

/** Names what gave `reading` its status. */
function describeDecidingValues(reading: Reading, context: ReportContext): string[] {
  const { t, units } = context;
  if (reading.kind === 'lipid') {
    return listLipidValues(reading)
      .filter(({ status }) => status !== 'normal')
      .map(({ field, mgdl }) =>
        [
          getFieldLabel(field, context),
          formatFieldValue(mgdl, field, units),
          getFieldUnit(field, context),
        ].join(' '),
      );
  }
  const { value, unit } = describeReading(reading, units, t);
  const typeNames = reading.kind === 'glucose' ? [t(`readings.glucoseTypes.${reading.glucoseType}`)] : [];
  return [`${value} ${unit}`, ...typeNames];
}

interface AdviceCardProps {
  reading: Reading;
  member: Member;
}

/** The recommendation for the status of `reading`. A child's reading has none. */
export function AdviceCard({ reading, member }: AdviceCardProps): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const { t, dates } = context;
  const adviceKey = findAdviceKey(reading, member);
  if (adviceKey === null) return null;
  const tone = getStatusTone(reading.kind, reading.status);
  const facts = [dates.formatRelativeTime(reading), ...describeDecidingValues(reading, context)];
  return (
    <NoticeCard
      tone={tone}
      icon="bulb-outline"
      title={t('advice.title', { status: t(`readings.statuses.${reading.status}`) })}
      message={t(`advice.texts.${adviceKey}`)}
    >
      <AppText variant="caption" color={palette.status[tone].text}>
        {facts.join(' · ')}
      </AppText>
    </NoticeCard>
  );
}
