import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  RepeatFrequency,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { PLATFORM_CAPABILITIES, type Trigger, triggerSchema } from '@/domain/trigger';

import type {
  AlertStyle,
  NotificationAccess,
  NotificationAction,
  NotificationEvent,
  NotificationLabels,
  NotificationRequest,
  NotificationService,
} from './NotificationService';

const IS_ANDROID = Platform.OS === 'android';
const PRESS_ACTION_ID = 'default';
/** The resource that `plugins/withReminderResources` adds. */
const ANDROID_ICON = 'notification_icon';
const ANDROID_ICON_COLOR = '#2E7D32';

/** iOS takes buttons from categories, which are registered ahead and named after their actions. */
const IOS_CATEGORIES: NotificationAction[][] = [['snooze'], ['taken', 'snooze']];

const REPEAT_FREQUENCIES: Partial<Record<Trigger['kind'], RepeatFrequency>> = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

/** A channel's sound and vibration cannot change, so each pair has its own. */
function getChannelId({ sound, vibrate }: AlertStyle): string {
  return `reminders-${sound}-${vibrate ? 'vibration' : 'no-vibration'}`;
}

function buildChannel(style: AlertStyle, labels: NotificationLabels): AndroidChannel {
  return {
    id: getChannelId(style),
    name: labels.getChannelName(style),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    vibration: style.vibrate,
    ...(style.sound !== 'silent' && { sound: style.sound }),
  };
}

/** Notifee renders Android's title and body as HTML. */
function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildAndroidContent(request: NotificationRequest, labels: NotificationLabels): Notification {
  const { title, body, sound, vibrate, actions } = request;
  return {
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    android: {
      channelId: getChannelId(request),
      smallIcon: ANDROID_ICON,
      color: ANDROID_ICON_COLOR,
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: PRESS_ACTION_ID },
      actions: actions.map((id) => ({ title: labels.actions[id], pressAction: { id } })),
      // Android 7 has no channels, and reads these instead.
      importance: AndroidImportance.HIGH,
      defaults: vibrate ? [AndroidDefaults.LIGHTS, AndroidDefaults.VIBRATE] : [AndroidDefaults.LIGHTS],
      ...(sound !== 'silent' && { sound }),
    },
  };
}

function buildIosContent({ title, body, sound, actions }: NotificationRequest): Notification {
  return {
    title,
    body,
    ios: {
      interruptionLevel: 'timeSensitive',
      ...(actions.length > 0 && { categoryId: actions.join('-') }),
      ...(sound !== 'silent' && { sound: sound === 'default' ? sound : `${sound}.wav` }),
    },
  };
}

function buildNotification(request: NotificationRequest, labels: NotificationLabels): Notification {
  return {
    id: request.trigger.id,
    data: { trigger: JSON.stringify(request.trigger) },
    ...(IS_ANDROID ? buildAndroidContent(request, labels) : buildIosContent(request)),
  };
}

function buildTimestampTrigger({ kind, timestamp }: Trigger, isExact: boolean): TimestampTrigger {
  // Without the access, Android drops an exact alarm and reports no error.
  const alarmType = isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    repeatFrequency: REPEAT_FREQUENCIES[kind] ?? RepeatFrequency.NONE,
    ...(IS_ANDROID && { alarmManager: { type: alarmType } }),
  };
}

/** Returns `undefined` for a notification that this class did not create. */
function parseTrigger(notification: Notification | undefined): Trigger | undefined {
  const json = notification?.data?.trigger;
  return typeof json === 'string' ? triggerSchema.safeParse(JSON.parse(json)).data : undefined;
}

function getEventType({ type, detail }: Event): NotificationEvent['type'] | undefined {
  if (type === EventType.DELIVERED) return 'delivered';
  if (type === EventType.PRESS) return 'pressed';
  const actionId = type === EventType.ACTION_PRESS ? detail.pressAction?.id : undefined;
  return actionId === 'taken' || actionId === 'snooze' ? actionId : undefined;
}

function isPermitted({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function hasExactAlarms({ android }: NotificationSettings): boolean {
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Registering again applies the current language to the labels. */
function registerStyles(styles: AlertStyle[], labels: NotificationLabels): Promise<void> {
  if (IS_ANDROID) {
    const channels = new Map(styles.map((style) => [getChannelId(style), buildChannel(style, labels)]));
    return notifee.createChannels([...channels.values()]);
  }
  return notifee.setNotificationCategories(
    IOS_CATEGORIES.map((actions) => ({
      id: actions.join('-'),
      actions: actions.map((id) => ({ id, title: labels.actions[id] })),
    })),
  );
}

export class DeviceNotificationService implements NotificationService {
  readonly capabilities = PLATFORM_CAPABILITIES[IS_ANDROID ? 'android' : 'ios'];
  readonly hasVibrationControl = IS_ANDROID;

  async getAccess(styles: AlertStyle[]): Promise<NotificationAccess> {
    const settings = await notifee.getNotificationSettings();
    const channels = await notifee.getChannels();
    const { activity } = await notifee.getPowerManagerInfo();
    const channelIds = new Set(styles.map(getChannelId));
    return {
      isPermitted: isPermitted(settings),
      hasBlockedChannel: channels.some(({ id, blocked }) => blocked && channelIds.has(id)),
      hasExactAlarms: hasExactAlarms(settings),
      hasPowerManager: Boolean(activity),
    };
  }

  async requestPermission(): Promise<boolean> {
    return isPermitted(await notifee.requestPermission({ alert: true, sound: true, badge: false }));
  }

  openAlarmSettings(): Promise<void> {
    return notifee.openAlarmPermissionSettings();
  }

  openPowerManagerSettings(): Promise<void> {
    return notifee.openPowerManagerSettings();
  }

  async listPending(): Promise<Trigger[]> {
    const entries = await notifee.getTriggerNotifications();
    return entries.flatMap(({ notification }) => parseTrigger(notification) ?? []);
  }

  async listDisplayed(): Promise<Trigger[]> {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(({ notification }) => parseTrigger(notification) ?? []);
  }

  async replacePending(requests: NotificationRequest[], labels: NotificationLabels): Promise<void> {
    const requestedIds = new Set(requests.map(({ trigger }) => trigger.id));
    const staleIds = (await notifee.getTriggerNotificationIds()).filter((id) => !requestedIds.has(id));
    if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
    await registerStyles(requests, labels);
    const isExact = hasExactAlarms(await notifee.getNotificationSettings());

    // Unchanged triggers are created again: a force stop deletes Android's alarms, yet Notifee still lists them.
    const results = await Promise.allSettled(
      requests.map(async (request) =>
        notifee.createTriggerNotification(
          buildNotification(request, labels),
          buildTimestampTrigger(request.trigger, isExact),
        ),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async display(request: NotificationRequest, labels: NotificationLabels): Promise<void> {
    await registerStyles([request], labels);
    await notifee.displayNotification(buildNotification(request, labels));
  }

  async dismiss(ids: string[]): Promise<void> {
    if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids);
  }

  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void {
    async function forwardEvent(event: Event): Promise<void> {
      const type = getEventType(event);
      const trigger = parseTrigger(event.detail.notification);
      if (type && trigger) await handleEvent({ type, trigger });
    }

    async function forwardLaunchPress(): Promise<void> {
      const detail = await notifee.getInitialNotification();
      // Reopening the app from the recent apps reports the old notification again, without a press action.
      if (detail?.pressAction?.id === PRESS_ACTION_ID) await forwardEvent({ type: EventType.PRESS, detail });
    }

    notifee.onBackgroundEvent(forwardEvent);
    notifee.onForegroundEvent(forwardEvent);
    // iOS queues the press that launches the app as an ordinary event.
    if (IS_ANDROID) void forwardLaunchPress();
  }
}
