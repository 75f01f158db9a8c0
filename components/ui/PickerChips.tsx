import { minutesInHour } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/RuntimeProvider';
import { clamp } from '@/domain/numbers';
import { type DayNumber, formatClockTime, parseIsoDate, toDayNumber, toLocalDate } from '@/domain/time';
import type { DateTimePickerProps } from '@/services/DateTimePickerProps';

import { AppChip } from './AppChip';

/** Carries a time of day through the picker. No time zone changes its clock on this day. */
const TIME_PICKER_DAY = parseIsoDate('2021-01-13');

function PickerChip({
  text,
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onDismiss'> & { text: string }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onConfirm(value);
  }

  return (
    <>
      <AppChip
        label={text}
        accessibilityLabel={t('common.labelWithValue', { label: pickerProps.title, value: text })}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker {...pickerProps} onConfirm={confirmValue} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface DateChipProps {
  label: string;
  /** The chip's text, usually the formatted `value`. */
  text: string;
  value: DayNumber;
  minDay?: DayNumber;
  maxDay?: DayNumber;
  isBirthDate?: boolean;
  onChange: (day: DayNumber) => void;
}

/** Opens the date picker. `onChange` never receives a day outside `minDay` to `maxDay`. */
export function DateChip({
  label,
  text,
  value,
  minDay,
  maxDay,
  isBirthDate,
  onChange,
}: DateChipProps): ReactNode {
  return (
    <PickerChip
      mode={isBirthDate ? 'birthDate' : 'date'}
      title={label}
      text={text}
      value={toLocalDate(value)}
      minimumDate={minDay === undefined ? undefined : toLocalDate(minDay)}
      maximumDate={maxDay === undefined ? undefined : toLocalDate(maxDay)}
      onConfirm={(date) =>
        onChange(clamp(toDayNumber(date.getTime()), minDay ?? -Infinity, maxDay ?? Infinity))
      }
    />
  );
}

interface TimeChipProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeChip({ label, minuteOfDay, onChange }: TimeChipProps): ReactNode {
  return (
    <PickerChip
      mode="time"
      title={label}
      text={formatClockTime(minuteOfDay)}
      value={toLocalDate(TIME_PICKER_DAY, minuteOfDay)}
      onConfirm={(date) => onChange(date.getHours() * minutesInHour + date.getMinutes())}
    />
  );
}
