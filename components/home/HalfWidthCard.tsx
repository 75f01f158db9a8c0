import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/readings/StatusBadge';
import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { getDisplayedStatus } from '@/domain/age';
import type { ReadingOf } from '@/domain/reading';
import { getLocalDay } from '@/domain/time';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { useUnits } from '@/hooks/useSettings';
import { describeReading } from '@/locales/readingText';

import { ChildRangeNote } from './ChildRangeNote';
import { MetricCard } from './MetricCard';

type HalfWidthKind = 'glucose' | 'body';

function LatestValue({ reading }: { reading: ReadingOf<HalfWidthKind> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const today = useToday();
  const status = getDisplayedStatus(reading, useFamily().selectedMember);
  const { value, unit, details } = describeReading(reading, useUnits(), t);
  const day = getLocalDay(reading);
  const timeText = day === today ? dates.formatTime(reading) : dates.formatRelativeDay(day, 'short');
  return (
    <>
      <ValueWithUnit
        variant="numberMedium"
        value={value}
        unit={reading.kind === 'glucose' ? unit : undefined}
      />
      <AppText variant="caption" isSecondary>{`${details[0]} · ${timeText}`}</AppText>
      <View style={styles.status}>
        {status === null ? (
          <ChildRangeNote kind={reading.kind} />
        ) : (
          <StatusBadge kind={reading.kind} status={status} />
        )}
      </View>
    </>
  );
}

interface HalfWidthCardProps {
  kind: HalfWidthKind;
  reading: ReadingOf<HalfWidthKind> | undefined;
}

/** The glucose card or the BMI card. */
export function HalfWidthCard({ kind, reading }: HalfWidthCardProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <MetricCard kind={kind} style={!isCompact && styles.card}>
      {reading && <LatestValue reading={reading} />}
    </MetricCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  status: { flexDirection: 'row', marginTop: 'auto', paddingTop: SPACING.xs },
});
