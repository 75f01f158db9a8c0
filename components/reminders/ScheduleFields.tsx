import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { FormRow } from '@/components/ui/FormRow';
import { DateChip, TimeChip } from '@/components/ui/PickerChips';
import { SPACING } from '@/constants/tokens';
import { type Recurrence, REPEAT_TYPES } from '@/domain/reminder';
import { type ReminderFormValues, suggestDays } from '@/domain/reminderForm';
import { formatClockTime, formatIsoDate, parseClockTime, parseIsoDate } from '@/domain/time';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { describeIssue } from '@/locales/validationText';

import { MonthDayField, WeekdayField } from './RepeatDayFields';

export function ScheduleFields({ form }: { form: UseFormReturn<ReminderFormValues> }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const today = useToday();
  const { control } = form;
  // `deps` validates these fields again, because their errors depend on the changed one.
  const time = useController({ control, name: 'time', rules: { deps: ['startDate'] } }).field;
  const repeat = useController({ control, name: 'repeat', rules: { deps: ['startDate', 'weekdays'] } }).field;
  const startDate = useController({ control, name: 'startDate' });
  const startDay = parseIsoDate(startDate.field.value);
  const dateLabel = t(repeat.value === 'once' ? 'reminders.form.date' : 'reminders.form.startDate');

  function changeRepeat(newRepeat: Recurrence['repeat']): void {
    const { weekdays, monthDay } = suggestDays(form.getValues(), newRepeat, today);
    form.setValue('weekdays', weekdays, { shouldDirty: true });
    form.setValue('monthDay', monthDay, { shouldDirty: true });
    repeat.onChange(newRepeat);
  }

  return (
    <FlatCard hasRows>
      <FormRow label={t('reminders.form.time')}>
        <TimeChip
          label={t('reminders.form.time')}
          minuteOfDay={parseClockTime(time.value)}
          onChange={(minuteOfDay) => time.onChange(formatClockTime(minuteOfDay))}
        />
      </FormRow>
      <FormRow label={dateLabel} errorMessage={describeIssue(t, startDate.fieldState.error)}>
        <DateChip
          label={dateLabel}
          text={dates.formatRelativeDay(startDay, 'weekday')}
          value={startDay}
          minDay={Math.min(startDay, today)}
          onChange={(day) => startDate.field.onChange(formatIsoDate(day))}
        />
      </FormRow>
      <View style={styles.repeat}>
        <AppText>{t('reminders.form.repeat')}</AppText>
        <ChoiceChips
          label={t('reminders.form.repeat')}
          choices={REPEAT_TYPES.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }))}
          value={repeat.value}
          onChange={changeRepeat}
        />
        {(repeat.value === 'weekly' || repeat.value === 'custom') && (
          <WeekdayField control={control} isMultiple={repeat.value === 'custom'} />
        )}
        {repeat.value === 'monthly' && <MonthDayField control={control} />}
      </View>
    </FlatCard>
  );
}

const styles = StyleSheet.create({ repeat: { gap: SPACING.sm, padding: SPACING.md } });
