import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { Member } from '@/domain/member';
import type { Reading } from '@/domain/reading';
import { getStatusTone } from '@/domain/status';
import { findAdviceKey } from '@/domain/trends/advice';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { describeReading } from '@/locales/readingText';

interface AdviceCardProps {
  reading: Reading;
  member: Member;
}

/** The recommendation for the status of `reading`. A child's reading has none. */
export function AdviceCard({ reading, member }: AdviceCardProps): ReactNode {
  const { palette } = useAppTheme();
  const { t, units, dates } = useReportContext();
  const adviceKey = findAdviceKey(reading, member);
  if (adviceKey === null) return null;
  const tone = getStatusTone(reading.kind, reading.status);
  const { value, unit, details } = describeReading(reading, units, t);
  // Any of the lipid values can decide the status, so all of them are named.
  const facts = [
    `${value} ${unit}`,
    ...(reading.kind === 'lipid' ? details : []),
    dates.formatRelativeTime(reading),
  ];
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
