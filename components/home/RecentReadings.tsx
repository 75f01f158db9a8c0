import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingRow } from '@/components/history/ReadingRow';
import { FlatCard } from '@/components/ui/FlatCard';
import { Section } from '@/components/ui/Section';
import type { Reading } from '@/domain/reading';

/** The second column of Home on a tablet. */
export function RecentReadings({ readings }: { readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.recentReadings')}>
      <FlatCard hasRows>
        {readings.map((reading) => (
          <ReadingRow key={reading.id} showsDay reading={reading} />
        ))}
      </FlatCard>
    </Section>
  );
}
