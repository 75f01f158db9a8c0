import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UrgentNotice } from '@/components/readings/UrgentNotice';
import { useFamily } from '@/context/FamilyContext';
import type { Reading } from '@/domain/reading';
import { findUrgentCondition } from '@/domain/urgentNotice';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useUnits } from '@/hooks/useSettings';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { describeReading } from '@/locales/readingText';

/** Shows an urgent notice for each of the latest `readings` that needs one. */
export function HomeNotices({ readings }: { readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  const { selectedMember } = useFamily();
  const now = useCurrentMinute();
  const units = useUnits();
  const dates = useDateFormatter();
  const dismissal = useStorageMutation((storage, reading: Reading) => storage.notices.dismiss(reading));

  return readings.map((reading) => {
    const condition = findUrgentCondition(reading, selectedMember, now);
    if (condition === null) return null;
    const { value, unit, details } = describeReading(reading, units, t);
    return (
      <UrgentNotice
        key={reading.id}
        condition={condition}
        summary={[`${value} ${unit}`, ...details.slice(0, 1), dates.formatRelativeTime(reading)].join(' · ')}
        onDismiss={() => dismissal.mutate(reading)}
      />
    );
  });
}
