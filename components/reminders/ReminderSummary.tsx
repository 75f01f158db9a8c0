import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/tokens';
import type { Dose } from '@/domain/reminder';
import type { ReminderFormValues } from '@/domain/reminderForm';
import { findUntakenOccurrence } from '@/domain/reminderOverview';
import { getLocalDay, toZonedTime } from '@/domain/time';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';

import { TemplateIcon } from './TemplateIcon';

interface ReminderSummaryProps {
  control: Control<ReminderFormValues>;
  reminderId: string;
  doses: Dose[];
}

/** States in words when the reminder in the form fires next. */
export function ReminderSummary({ control, reminderId, doses }: ReminderSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const dates = useDateFormatter();
  const now = useCurrentMinute();
  const [template, time, startDate, repeat, weekdays, monthDay] = useWatch({
    control,
    name: ['template', 'time', 'startDate', 'repeat', 'weekdays', 'monthDay'],
  });
  const occurrence = findUntakenOccurrence(
    { time, startDate, repeat, weekdays, monthDay },
    reminderId,
    doses,
    now,
  );
  const firing = occurrence && toZonedTime(occurrence.timestamp);

  return (
    <GradientCard style={styles.card}>
      {!isCompact && <TemplateIcon template={template} size={46} />}
      <View collapsable={false} aria-live="polite" style={styles.texts}>
        <SectionLabel>{t('reminders.form.nextLabel')}</SectionLabel>
        <AppText variant="subheading" isSecondary={!firing}>
          {firing
            ? t('reminders.form.nextFiring', {
                day: dates.formatRelativeDay(getLocalDay(firing), 'weekday'),
                time: dates.formatTime(firing),
              })
            : t('reminders.form.noFiring')}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1 },
});
