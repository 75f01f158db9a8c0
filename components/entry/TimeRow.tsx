import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormRow';
import { DateChip, TimeChip } from '@/components/ui/PickerChips';
import { changeWallTime } from '@/domain/readingTime';
import { type DayNumber, getLocalDay, getMinuteOfDay, parseIsoDate, toZonedTime } from '@/domain/time';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useFormValue, useReadingForm } from '@/hooks/useReadingForm';
import { describeIssue } from '@/locales/validationText';

const EARLIEST_DAY = parseIsoDate('1970-01-01');

/** Follows the clock until the user picks a date or a time. */
export function TimeRow(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { control, setValue } = useReadingForm();
  const { errors } = useFormState({ control, name: 'time' });
  const now = useCurrentMinute();
  const time = useFormValue('time') ?? toZonedTime(now);
  const day = getLocalDay(time);
  const minuteOfDay = getMinuteOfDay(time);

  function changeTime(newDay: DayNumber, newMinuteOfDay: number): void {
    // Confirming a picker without a change must not drop the seconds of a stored time.
    if (newDay === day && newMinuteOfDay === minuteOfDay) return;
    setValue('time', changeWallTime(time, newDay, newMinuteOfDay), { shouldValidate: true });
  }

  return (
    <FormRow label={t('entry.time')} errorMessage={describeIssue(t, errors.time)}>
      <DateChip
        label={t('entry.date')}
        text={dates.formatRelativeDay(day, 'short')}
        value={day}
        minDay={EARLIEST_DAY}
        maxDay={Math.max(day, getLocalDay(toZonedTime(now)))}
        onChange={(newDay) => changeTime(newDay, minuteOfDay)}
      />
      <TimeChip
        label={t('entry.time')}
        minuteOfDay={minuteOfDay}
        onChange={(newMinuteOfDay) => changeTime(day, newMinuteOfDay)}
      />
    </FormRow>
  );
}
