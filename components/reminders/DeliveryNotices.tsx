import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FlatCard } from '@/components/ui/FlatCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { rescheduleReminders } from '@/context/rescheduleReminders';
import { useRuntime } from '@/context/RuntimeProvider';
import { isPast } from '@/domain/reminderForm';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCurrentMinute } from '@/hooks/useClock';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useReminderRecords } from '@/hooks/useReminderRecords';

interface DeliveryBannerProps {
  /** Leaves out the causes that only delay a reminder. */
  isCriticalOnly?: boolean;
}

/** Shows the most serious reason why reminders may not ring on time, while any reminder is due to ring. */
export function DeliveryBanner({ isCriticalOnly = false }: DeliveryBannerProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { access, hasSchedulingFailed } = useStore(runtime.notificationStore);
  const { enableNotifications, openAppSettings, openAlarmSettings } = useNotificationSettings();
  const now = useCurrentMinute();
  const { data: records } = useReminderRecords();
  if (!records?.reminders.some((reminder) => reminder.enabled && !isPast(reminder, now))) return null;

  const problems = [
    {
      name: 'permission',
      isPresent: access?.isPermitted === false,
      tone: 'danger',
      icon: 'notifications-off',
      action: { label: t('reminders.problems.permission.action'), onPress: enableNotifications },
    },
    {
      name: 'scheduling',
      isPresent: hasSchedulingFailed,
      tone: 'danger',
      icon: 'alert-circle',
      action: { label: t('common.retry'), onPress: () => rescheduleReminders(runtime) },
    },
    {
      name: 'channel',
      isPresent: access?.hasBlockedChannel === true,
      tone: 'danger',
      icon: 'notifications-off',
      action: { label: t('common.openSettings'), onPress: openAppSettings },
    },
    {
      name: 'exactAlarms',
      isPresent: !isCriticalOnly && access?.hasExactAlarms === false,
      tone: 'caution',
      icon: 'time',
      action: { label: t('common.openSettings'), onPress: openAlarmSettings },
    },
  ] as const;
  const problem = problems.find(({ isPresent }) => isPresent);
  if (!problem) return null;

  const { name, tone, icon, action } = problem;
  return (
    <NoticeCard
      tone={tone}
      icon={icon}
      title={t(`reminders.problems.${name}.title`)}
      message={t(`reminders.problems.${name}.message`)}
      action={action}
    />
  );
}

/** Links to the manufacturer's background settings, on phones that have them. Their state cannot be read. */
export function PowerManagerLink(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const hasPowerManager = useStore(useRuntime().notificationStore, ({ access }) => access?.hasPowerManager);
  const { openPowerManagerSettings } = useNotificationSettings();
  if (!hasPowerManager) return null;
  return (
    <FlatCard hasRows>
      <ListRow
        leading={<IconTile icon="battery-half" color={palette.secondaryText} />}
        title={t('reminders.problems.powerManager.title')}
        subtitle={t('reminders.problems.powerManager.message')}
        onPress={openPowerManagerSettings}
      />
    </FlatCard>
  );
}
