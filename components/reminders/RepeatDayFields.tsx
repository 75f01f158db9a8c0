import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import type { ReminderFormValues } from '@/domain/reminderForm';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatMonthDay, SHORTEST_MONTH_DAY_COUNT, WEEKDAY_ORDER } from '@/locales/reminderText';
import { describeIssue } from '@/locales/validationText';

import { DayGrid } from './DayGrid';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

interface FieldProps {
  control: Control<ReminderFormValues>;
}

export function WeekdayField({ control, isMultiple }: FieldProps & { isMultiple: boolean }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: number): void {
    const others = isMultiple ? field.value.filter((other) => other !== weekday) : [];
    field.onChange(isMultiple && field.value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <>
      <DayGrid
        isMultiple={isMultiple}
        label={t(isMultiple ? 'reminders.form.weekdays' : 'reminders.form.weekday')}
        days={WEEKDAY_ORDER.map((value) => ({
          value,
          label: dates.formatWeekday(value, 'abbreviated'),
          accessibilityLabel: dates.formatWeekday(value, 'wide'),
        }))}
        selectedValues={field.value}
        onPress={toggleWeekday}
      />
      <FieldError message={describeIssue(t, fieldState.error)} />
    </>
  );
}

export function MonthDayField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: monthDay, onChange } = useController({ control, name: 'monthDay' }).field;
  return (
    <>
      <DayGrid
        label={t('reminders.form.monthDay')}
        days={MONTH_DAYS.map((value) => ({
          value,
          label: String(value),
          accessibilityLabel: formatMonthDay(value, t),
        }))}
        selectedValues={monthDay === null ? [] : [monthDay]}
        onPress={onChange}
      />
      {monthDay !== null && monthDay > SHORTEST_MONTH_DAY_COUNT && (
        <AppText variant="caption" isSecondary>
          {t('reminders.form.shortMonthHint')}
        </AppText>
      )}
    </>
  );
}
