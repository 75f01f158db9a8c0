import { useTranslation } from 'react-i18next';

import { requestNotificationPermission } from '@/context/rescheduleReminders';
import { useRuntime } from '@/context/RuntimeProvider';

import { useToast } from './useToast';

export interface NotificationSettings {
  /** Asks for permission, which a restored phone has never been asked for, or else opens the settings. */
  enableNotifications: () => void;
  openAppSettings: () => void;
  openAlarmSettings: () => void;
  openPowerManagerSettings: () => void;
}

/** Returns the ways to the system settings that reminders depend on. A failure shows a toast. */
export function useNotificationSettings(): NotificationSettings {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { links, notifications } = runtime.services;

  function reportFailure(opening: Promise<void>): void {
    opening.catch(() => showToast(t('reminders.problems.settingsFailed')));
  }

  async function requestOrOpenSettings(): Promise<void> {
    if (!(await requestNotificationPermission(runtime))) await links.openAppSettings();
  }

  return {
    enableNotifications: () => reportFailure(requestOrOpenSettings()),
    openAppSettings: () => reportFailure(links.openAppSettings()),
    openAlarmSettings: () => reportFailure(notifications.openAlarmSettings()),
    openPowerManagerSettings: () => reportFailure(notifications.openPowerManagerSettings()),
  };
}
