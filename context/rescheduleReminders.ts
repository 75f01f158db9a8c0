import { Mutex } from 'async-mutex';

import { getDeliveryWaitMs, planSchedule } from '@/domain/planSchedule';
import type { Reminder } from '@/domain/reminder';
import { toDayNumber } from '@/domain/time';
import { isReminderTrigger, type ReminderTrigger, type Trigger } from '@/domain/trigger';
import { buildNotificationLabels, buildNotificationRequest } from '@/services/notificationRequests';
import type { NotificationRequest } from '@/services/NotificationService';
import { loadReminderRecords } from '@/storage/loadReminderRecords';
import type { Storage } from '@/storage/storage';

import type { AppRuntime } from './runtime';

interface RescheduleOptions {
  /** The notification of the event being handled, which may have left the screen already. */
  deliveredTrigger?: Trigger;
  newSnooze?: ReminderTrigger;
}

/** The system holds one schedule for the process, which screens and background handlers share. */
const scheduleMutex = new Mutex();

async function storeNotificationIds(
  storage: Storage,
  reminders: Reminder[],
  triggers: Trigger[],
): Promise<void> {
  const reminderTriggers = triggers.filter(isReminderTrigger);
  const changes = reminders.flatMap(({ id, notificationIds }) => {
    const newIds = reminderTriggers
      .filter(({ reminderId }) => reminderId === id)
      .map((trigger) => trigger.id)
      .sort();
    return newIds.join() === notificationIds.join() ? [] : [{ id, newIds }];
  });
  if (changes.length === 0) return;
  await storage.runTransaction(async (repositories) => {
    for (const { id, newIds } of changes) await repositories.reminders.setNotificationIds(id, newIds);
  });
}

async function applySchedule(
  runtime: AppRuntime,
  { deliveredTrigger, newSnooze }: RescheduleOptions,
): Promise<void> {
  const { notifications } = runtime.services;
  const { t } = runtime.i18n;
  const storage = await runtime.getStorage();
  const members = await storage.members.list();
  const records = await loadReminderRecords(storage, toDayNumber(Date.now()));
  // Without a member the app shows first run, where a household reminder could not be turned off.
  const reminders = members.length > 0 ? records.reminders : [];
  const access = await notifications.getAccess(reminders.filter(({ enabled }) => enabled));
  runtime.notificationStore.setState({ access });

  const pending = await notifications.listPending();
  const waitMs = getDeliveryWaitMs(pending, Date.now(), notifications.capabilities);
  if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
  const displayed = await notifications.listDisplayed();
  const { triggers, overdue, obsoleteIds } = planSchedule({
    reminders,
    doses: records.doses,
    pending: newSnooze ? [...pending.filter(({ id }) => id !== newSnooze.id), newSnooze] : pending,
    delivered: deliveredTrigger ? [...displayed, deliveredTrigger] : displayed,
    now: Date.now(),
    capabilities: notifications.capabilities,
  });

  const labels = buildNotificationLabels(t);
  const buildRequest = (trigger: Trigger): NotificationRequest =>
    buildNotificationRequest(trigger, reminders, members, t);
  // Before the overdue notifications are shown, because one of them can reuse an obsolete id.
  await notifications.dismiss(obsoleteIds);
  for (const trigger of overdue) await notifications.display(buildRequest(trigger), labels);
  await notifications.replacePending(triggers.map(buildRequest), labels);
  await storeNotificationIds(storage, records.reminders, triggers);
}

/**
 * Makes the system's notifications match the stored reminders, and resolves to whether that succeeded.
 * Calls are idempotent and run one at a time. A failure shows a toast, and a banner until a later success.
 */
export function rescheduleReminders(runtime: AppRuntime, options: RescheduleOptions = {}): Promise<boolean> {
  const { services, notificationStore, toastStore, i18n } = runtime;
  return scheduleMutex.runExclusive(async () => {
    try {
      // A trigger that becomes due between planning and creation is rejected; the retry plans anew.
      await applySchedule(runtime, options).catch(() => applySchedule(runtime, options));
      notificationStore.setState({ hasSchedulingFailed: false });
      return true;
    } catch (error) {
      notificationStore.setState({ hasSchedulingFailed: true });
      // iOS rejects triggers without permission, which has its own banner.
      if (notificationStore.getState().access?.isPermitted !== false) {
        services.crashReports.reportError(error);
        toastStore.setState({ toast: { message: i18n.t('reminders.problems.scheduling.title') } });
      }
      return false;
    }
  });
}

/** Asks for permission unless it is decided, and resolves to whether it is granted. The banner covers a failure. */
export async function requestNotificationPermission(runtime: AppRuntime): Promise<boolean> {
  const isPermitted = await runtime.services.notifications.requestPermission().catch(() => false);
  await rescheduleReminders(runtime);
  return isPermitted;
}
