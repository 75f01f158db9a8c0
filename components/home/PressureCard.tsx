import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import { StatusBadge } from '@/components/readings/StatusBadge';
import { StatusScaleBar } from '@/components/readings/StatusScaleBar';
import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppButton } from '@/components/ui/AppButton';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { getDisplayedStatus } from '@/domain/age';
import type { ReadingOf } from '@/domain/reading';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { useUnits } from '@/hooks/useSettings';
import { describeReading } from '@/locales/readingText';

import { ChildRangeNote } from './ChildRangeNote';
import { MetricCard } from './MetricCard';
import { Sparkline } from './Sparkline';

/** The title and the labelled photo button share a line from this card width, at the default text size. */
const WIDE_CARD_MIN_WIDTH = 345;

interface LatestPressureProps {
  reading: ReadingOf<'bp'>;
  /** Oldest first. */
  systolicValues: number[];
  isNarrow: boolean;
}

function LatestPressure({ reading, systolicValues, isNarrow }: LatestPressureProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const dates = useDateFormatter();
  const status = getDisplayedStatus(reading, useFamily().selectedMember);
  const { value, unit } = describeReading(reading, useUnits(), t);
  const pulseText = reading.pulse === null ? '' : `${reading.pulse} ${t('units.bpm')} · `;
  return (
    <>
      <View style={styles.valueRow}>
        <ValueWithUnit variant="numberLarge" value={value} unit={unit} />
        {!isCompact && (
          <Sparkline values={systolicValues} width={isNarrow ? 52 : 92} color={palette.metric.bp} />
        )}
      </View>
      <View style={styles.detailRow}>
        <AppText variant="caption" isSecondary style={styles.details}>
          {pulseText + dates.formatRelativeTime(reading)}
        </AppText>
        <StatusBadge kind="bp" status={status} />
      </View>
      {status === null ? <ChildRangeNote kind="bp" /> : <StatusScaleBar measurement={reading} />}
    </>
  );
}

/** `recentReadings` are newest first. */
export function PressureCard({ recentReadings }: { recentReadings: ReadingOf<'bp'>[] }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useLayout();
  const [cardWidth, setCardWidth] = useState(Infinity);
  const isNarrow = cardWidth < WIDE_CARD_MIN_WIDTH * fontScale;
  const [latestReading] = recentReadings;
  const photoButtonProps = {
    icon: 'camera',
    label: t('readings.fromPhoto'),
    onPress: () => openReadingForm({ kind: 'bp', start: 'camera' }),
  } as const;
  // With large text the button gets a line of its own, which has room for the label.
  const photoButton =
    isNarrow && !isCompact ? (
      <AppIconButton isTinted {...photoButtonProps} />
    ) : (
      <AppButton variant="pill" {...photoButtonProps} />
    );
  return (
    <View onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}>
      <MetricCard kind="bp" accessory={photoButton}>
        {latestReading && (
          <LatestPressure
            reading={latestReading}
            systolicValues={recentReadings.map(({ systolic }) => systolic).reverse()}
            isNarrow={isNarrow}
          />
        )}
      </MetricCard>
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: 6,
  },
  details: { flexShrink: 1 },
});
