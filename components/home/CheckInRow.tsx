import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ON_GRAPHIC_COLOR } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { toLocalDate } from '@/domain/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { CheckIn } from '@/storage/loadHomeSummary';

/** The streak, today's reading count and a mark for each of the last seven days. */
export function CheckInRow({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const dates = useDateFormatter();
  const { streakDayCount, todayCount, days } = checkIn;
  const checkedDayCount = days.filter(({ hasReading }) => hasReading).length;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.streak}>
          <AppIcon
            name="flame"
            size={18}
            color={streakDayCount > 0 ? palette.hue.amber.graphic : palette.strongOutline}
          />
          <AppText variant="bodyStrong" style={styles.texts}>
            {t('home.streak', { dayCount: streakDayCount })}
          </AppText>
        </View>
        <AppText variant="caption" isSecondary>
          {t('home.readingsToday', { count: todayCount })}
        </AppText>
      </View>
      <View
        collapsable={false}
        role="img"
        aria-label={t('home.checkInSummary', { dayCount: checkedDayCount })}
        style={styles.days}
      >
        {days.map(({ day, hasReading }) => (
          <View key={day} aria-hidden style={styles.day}>
            <View
              style={[
                styles.mark,
                hasReading
                  ? { backgroundColor: palette.accent }
                  : { borderWidth: 1.5, borderColor: palette.strongOutline, opacity: 0.5 },
              ]}
            >
              {hasReading && <AppIcon name="checkmark" size={14} color={ON_GRAPHIC_COLOR} />}
            </View>
            <AppText variant="tabLabel" isSecondary style={styles.weekday}>
              {dates.formatWeekday(toLocalDate(day).getDay(), 'narrow')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flexShrink: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  days: { flexDirection: 'row', gap: 3 },
  day: { alignItems: 'center', gap: 2 },
  mark: { width: 20, height: 20, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  weekday: { fontWeight: '400' },
});
