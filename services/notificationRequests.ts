import type { TFunction } from 'i18next';

import type { Member } from '@/domain/member';
import { hasDoses, type Reminder } from '@/domain/reminder';
import { isReminderTrigger, SNOOZE_MINUTES, type Trigger } from '@/domain/trigger';
import { getRecipientName } from '@/locales/reminderText';

import type { AlertStyle, NotificationLabels, NotificationRequest } from './NotificationService';

export function buildNotificationLabels(t: TFunction): NotificationLabels {
  return {
    actions: {
      taken: t('reminders.notification.taken'),
      snooze: t('reminders.notification.snooze', { minutes: SNOOZE_MINUTES }),
    },
    getChannelName: ({ sound, vibrate }) =>
      t(`reminders.notification.${vibrate ? 'vibratingChannelName' : 'channelName'}`, {
        sound: t(`reminders.sounds.${sound}`),
      }),
  };
}

/** Asks the user to open the app, for the reason in `body`. */
export function buildOpenAppRequest(trigger: Trigger, body: string, t: TFunction): NotificationRequest {
  return {
    trigger,
    title: t('reminders.notification.refreshTitle'),
    body,
    sound: 'default',
    vibrate: true,
    actions: [],
  };
}

export function buildPreviewRequest({ sound, vibrate }: AlertStyle, t: TFunction): NotificationRequest {
  return {
    trigger: { kind: 'message', id: 'preview', timestamp: Date.now() },
    title: t('reminders.notification.previewTitle'),
    body: t('reminders.notification.previewBody'),
    sound,
    vibrate,
    actions: [],
  };
}

/** The system stores the request unencrypted, so its texts hold only the title, the name and the time. */
export function buildNotificationRequest(
  trigger: Trigger,
  reminders: Reminder[],
  members: Member[],
  t: TFunction,
): NotificationRequest {
  if (!isReminderTrigger(trigger))
    return buildOpenAppRequest(trigger, t('reminders.notification.refreshBody'), t);
  const reminder = reminders.find(({ id }) => id === trigger.reminderId);
  if (!reminder) throw new Error(`reminders has no entry for trigger ${trigger.id}`);
  return {
    trigger,
    title: reminder.title,
    body: `${getRecipientName(reminder, members, t)} · ${trigger.time}`,
    sound: reminder.sound,
    vibrate: reminder.vibrate,
    actions: hasDoses(reminder) ? ['taken', 'snooze'] : ['snooze'],
  };
}
