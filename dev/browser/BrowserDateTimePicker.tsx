import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { DateTimePickerProps } from '@/services/DateTimePickerProps';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const pattern = mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd';
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        type={mode === 'time' ? 'time' : 'date'}
        aria-label={title}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{ font: '20px system-ui', padding: 12, border: '1px solid grey', borderRadius: 12 }}
      />
      <AppButton label={t('common.done')} isDisabled={!isValid(date)} onPress={() => onConfirm(date)} />
    </BottomSheet>
  );
}
