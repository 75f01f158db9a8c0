import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SectionHeader } from '@/components/ui/Section';
import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { HistoryItem } from '@/hooks/useHistory';

import { ReadingRow } from './ReadingRow';

/** A day's heading, or one row of that day's card. The card is drawn row by row, so that rows can recycle. */
export function HistoryListItem({ item }: { item: HistoryItem }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const dates = useDateFormatter();
  if (item.type === 'day') {
    return (
      <View style={styles.heading}>
        <SectionHeader
          title={dates.formatRelativeDay(item.day, 'weekday')}
          detail={t('readings.readingCount', { count: item.readingCount })}
        />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.surface, borderColor: palette.outline },
        item.isFirstOfDay && styles.firstRow,
        item.isLastOfDay && styles.lastRow,
      ]}
    >
      {!item.isFirstOfDay && <Divider />}
      <ReadingRow reading={item.reading} />
    </View>
  );
}

const { hairlineWidth } = StyleSheet;

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.card },
  row: { borderLeftWidth: hairlineWidth, borderRightWidth: hairlineWidth },
  firstRow: { borderTopWidth: hairlineWidth, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: {
    borderBottomWidth: hairlineWidth,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
});
