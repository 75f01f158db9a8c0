import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import { useUnits } from '@/hooks/useSettings';
import { describeReading } from '@/locales/readingText';

import { ChildRangeNote } from './ChildRangeNote';
import { MetricCard } from './MetricCard';

/** The label and the add button fit in this width. Below two of them, the cards stack. */
const MIN_CARD_WIDTH = 156;

function LatestValue({ reading }: { reading: ReadingOf<'glucose' | 'body'> }): ReactNode {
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

interface GlucoseAndBmiCardsProps {
  glucose: ReadingOf<'glucose'> | undefined;
  body: ReadingOf<'body'> | undefined;
}

export function GlucoseAndBmiCards({ glucose, body }: GlucoseAndBmiCardsProps): ReactNode {
  const minWidth = MIN_CARD_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const cardStyle = [styles.card, { flexBasis: minWidth }];
  return (
    <View style={styles.pair}>
      <MetricCard kind="glucose" style={cardStyle}>
        {glucose && <LatestValue reading={glucose} />}
      </MetricCard>
      <MetricCard kind="body" style={cardStyle}>
        {body && <LatestValue reading={body} />}
      </MetricCard>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.card },
  card: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', marginTop: 'auto', paddingTop: SPACING.xs },
});
