import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import { useRuntime } from '@/context/RuntimeProvider';
import { isReminderTrigger } from '@/domain/trigger';
import { useReminderRecords } from '@/hooks/useReminderRecords';

/** Opens the screen of a pressed notification. On a cold start the press waits until this is mounted. */
export function NotificationNavigator(): null {
  const { notificationStore } = useRuntime();
  const trigger = useStore(notificationStore, (state) => state.pressedTrigger);
  const { data: records, isPending } = useReminderRecords();

  useEffect(() => {
    if (trigger === null || isPending) return;
    notificationStore.setState({ pressedTrigger: null });
    const reminder = records?.reminders.find(
      ({ id }) => isReminderTrigger(trigger) && id === trigger.reminderId,
    );
    if (reminder?.template === 'measurement') openReadingForm({ memberId: reminder.memberId ?? undefined });
    // An open sub-screen stays in front, because it may hold unsaved input.
    else if (!router.canDismiss()) router.navigate('/reminders');
  }, [notificationStore, trigger, records, isPending]);

  return null;
}
