import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { listenToNotifications } from '@/context/handleNotificationEvent';
import { createNotificationStore } from '@/context/notificationStore';
import { rescheduleReminders } from '@/context/rescheduleReminders';
import type { AppRuntime } from '@/context/runtime';
import { FakeNotificationService } from '@/dev/fakes/FakeNotificationService';
import { createI18n } from '@/locales/createI18n';

import { openTestStorage, type TestRecords } from './testStorage';

/** Moves the fake clock forward to the local time `time`, firing what is due on the way. */
export function advanceTo(time: string) {
  return jest.advanceTimersByTimeAsync(Date.parse(time) - Date.now());
}

/**
 * Schedules `records` at the local time `time`, and then leaves only the notification handler running.
 * It needs no React Native, so that tests can change the time zone.
 */
export async function startBackgroundApp(platform: 'android' | 'ios', time: string, records: TestRecords) {
  jest.useFakeTimers({ now: Date.parse(time) });
  const storage = await openTestStorage(records);
  const notifications = new FakeNotificationService(platform);
  const runtime = {
    services: { notifications, crashReports: { reportError: jest.fn() } },
    notificationStore: createNotificationStore(),
    toastStore: createStore(() => ({ toast: null })),
    i18n: createI18n('en'),
    getStorage: async () => storage,
    refreshQueries: async () => undefined,
  } as unknown as AppRuntime;
  listenToNotifications(runtime);
  await rescheduleReminders(runtime);
  return {
    storage,
    notifications,
    reschedule: () => rescheduleReminders(runtime),
    /** Presses a button of the latest notification. */
    pressAction: (action: 'taken' | 'snooze') =>
      notifications.respond(notifications.displayed.at(-1)!, action),
    listDeliveryTimes: () =>
      notifications.deliveries.map(({ deliveredAt }) => format(deliveredAt, 'MM-dd HH:mm')),
  };
}
