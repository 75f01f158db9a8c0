import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import { StatusBadge } from '@/components/readings/StatusBadge';
import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { METRIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { getDisplayedStatus } from '@/domain/age';
import type { Reading } from '@/domain/reading';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { useUnits } from '@/hooks/useSettings';
import { describeReading } from '@/locales/readingText';

interface ReadingRowProps {
  reading: Reading;
  /** For a row that has no day heading above it. */
  showsDay?: boolean;
}

export function ReadingRow({ reading, showsDay = false }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const dates = useDateFormatter();
  const { selectedMember } = useFamily();
  const { value, unit, details } = describeReading(reading, useUnits(), t);
  const facts = [
    showsDay ? dates.formatRelativeTime(reading) : dates.formatTime(reading),
    ...details,
    ...(reading.source === 'photo' ? [t('readings.fromPhoto')] : []),
  ];
  return (
    <Touchable
      accessibilityHint={t('history.editHint', { metric: t(`readings.kinds.${reading.kind}`) })}
      onPress={() => openReadingForm({ id: reading.id })}
      style={styles.row}
    >
      <IconTile
        icon={METRIC_ICONS[reading.kind]}
        color={palette.metric[reading.kind]}
        size={isCompact ? 28 : 36}
      />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <ValueWithUnit variant="numberSmall" value={value} unit={unit} />
          <StatusBadge kind={reading.kind} status={getDisplayedStatus(reading, selectedMember)} />
        </View>
        <AppText variant="caption" isSecondary>
          {facts.join(' · ')}
        </AppText>
        {reading.note !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {t('history.quotedNote', { note: reading.note })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
