import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { FormRow } from '@/components/ui/FormRow';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/tokens';
import { requestNotificationPermission } from '@/context/rescheduleReminders';
import { useRuntime } from '@/context/RuntimeProvider';
import { REMINDER_SOUNDS } from '@/domain/reminder';
import type { ReminderFormValues } from '@/domain/reminderForm';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToast } from '@/hooks/useToast';
import { buildNotificationLabels, buildPreviewRequest } from '@/services/notificationRequests';

/** The sound and the vibration, with a test notification that plays them as the system will. */
export function AlertFields({ control }: { control: Control<ReminderFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const runtime = useRuntime();
  const showToast = useToast();
  const { notifications } = runtime.services;
  const sound = useController({ control, name: 'sound' }).field;
  const vibrate = useController({ control, name: 'vibrate' }).field;

  const preview = useMutation({
    async mutationFn() {
      if (!(await requestNotificationPermission(runtime))) throw new Error('Notifications are not permitted');
      const request = buildPreviewRequest({ sound: sound.value, vibrate: vibrate.value }, t);
      await notifications.display(request, buildNotificationLabels(t));
    },
    onError: () => showToast(t('reminders.form.previewFailed')),
  });

  return (
    <FlatCard hasRows>
      <View style={styles.sound}>
        <AppText>{t('reminders.form.sound')}</AppText>
        <ChoiceChips
          label={t('reminders.form.sound')}
          choices={REMINDER_SOUNDS.map((value) => ({ value, label: t(`reminders.sounds.${value}`) }))}
          value={sound.value}
          onChange={sound.onChange}
        />
      </View>
      {notifications.hasVibrationControl && (
        <FormRow label={t('reminders.form.vibrate')}>
          <AppSwitch label={t('reminders.form.vibrate')} value={vibrate.value} onChange={vibrate.onChange} />
        </FormRow>
      )}
      <ListRow
        title={t('reminders.form.preview')}
        subtitle={t('reminders.form.previewHint')}
        trailing={<AppIcon name="play-circle" size={34} color={palette.primary} />}
        onPress={() => preview.mutate()}
      />
    </FlatCard>
  );
}

const styles = StyleSheet.create({ sound: { gap: SPACING.sm, padding: SPACING.md } });
