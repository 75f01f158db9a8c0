import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { DateTimePickerProps } from '@/services/DateTimePickerProps';

import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';

/** Opens the system dialog once. The library's component would reopen it whenever its parent renders. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: mode === 'time' ? 'time' : 'date',
      startOnYearSelection: mode === 'birthDate',
      is24Hour: true,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { dark, palette } = useAppTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        mode={mode === 'time' ? 'time' : 'date'}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={i18n.language}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={palette.primary}
        onValueChange={(_event, date) => setDraftValue(date)}
        style={styles.picker}
      />
      <AppButton label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </BottomSheet>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
