import {
  buildSnoozeTrigger,
  getDoseKey,
  isReminderTrigger,
  type ReminderTrigger,
  type Trigger,
} from '@/domain/trigger';
import { buildNotificationLabels, buildOpenAppRequest } from '@/services/notificationRequests';
import type { NotificationEvent } from '@/services/NotificationService';

import { rescheduleReminders } from './rescheduleReminders';
import type { AppRuntime } from './runtime';

type FailureText = 'refreshBody' | 'takenFailedBody' | 'snoozeFailedBody';

/** The app may be closed, so a failure is reported by a notification. */
function displayFailure({ services, i18n: { t } }: AppRuntime, text: FailureText): Promise<void> {
  const trigger: Trigger = { kind: 'message', id: `failure:${text}`, timestamp: Date.now() };
  const request = buildOpenAppRequest(trigger, t(`reminders.notification.${text}`), t);
  return services.notifications.display(request, buildNotificationLabels(t));
}

async function recordDose(runtime: AppRuntime, trigger: ReminderTrigger): Promise<void> {
  const takenAt = Date.now();
  try {
    const storage = await runtime.getStorage();
    await storage.doses.record({ ...getDoseKey(trigger, takenAt), takenAt });
  } catch (error) {
    runtime.services.crashReports.reportError(error);
    return displayFailure(runtime, 'takenFailedBody');
  }
  await runtime.refreshQueries();
}

/** Handles an event in the foreground or the background. It needs no React. */
export async function handleNotificationEvent(
  runtime: AppRuntime,
  { type, trigger }: NotificationEvent,
): Promise<void> {
  if (type === 'pressed') return runtime.notificationStore.setState({ pressedTrigger: trigger });
  if (!isReminderTrigger(trigger)) return;
  if (type === 'taken') await recordDose(runtime, trigger);
  const newSnooze = type === 'snooze' ? buildSnoozeTrigger(trigger, Date.now()) : undefined;
  // After a delivery this re-anchors Android's repeats, which would otherwise drift at daylight saving.
  const isScheduled = await rescheduleReminders(runtime, { deliveredTrigger: trigger, newSnooze });
  if (!isScheduled) await displayFailure(runtime, newSnooze ? 'snoozeFailedBody' : 'refreshBody');
}

/** An entry point calls it before the root component is registered, because a background launch renders none. */
export function listenToNotifications(runtime: AppRuntime): void {
  runtime.services.notifications.setEventHandler((event) => handleNotificationEvent(runtime, event));
}
