import type { Reminder } from '@/domain/reminder';
import type { SchedulingCapabilities, Trigger } from '@/domain/trigger';

export type NotificationAction = 'taken' | 'snooze';
export type AlertStyle = Pick<Reminder, 'sound' | 'vibrate'>;

export interface NotificationRequest extends AlertStyle {
  trigger: Trigger;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  actions: NotificationAction[];
}

export interface NotificationLabels {
  actions: Record<NotificationAction, string>;
  /** The name under which the system settings list notifications of `style`. */
  getChannelName(style: AlertStyle): string;
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed' | NotificationAction;
  trigger: Trigger;
}

export interface NotificationAccess {
  /** Also `false` before the user has been asked. */
  isPermitted: boolean;
  /** The user turned off a channel that one of the queried styles needs. */
  hasBlockedChannel: boolean;
  hasExactAlarms: boolean;
  /** The manufacturer has its own settings that can stop the app in the background. */
  hasPowerManager: boolean;
}

/** Local notifications. */
export interface NotificationService {
  readonly capabilities: SchedulingCapabilities;
  readonly hasVibrationControl: boolean;
  getAccess(styles: AlertStyle[]): Promise<NotificationAccess>;
  /** Resolves to whether notifications are permitted, without a prompt once the system has stopped asking. */
  requestPermission(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  openPowerManagerSettings(): Promise<void>;
  /** Each trigger as it was created: a repeating one keeps its first timestamp. */
  listPending(): Promise<Trigger[]>;
  listDisplayed(): Promise<Trigger[]>;
  /** Makes `requests` the only pending notifications. Rejects if any fails, after trying all of them. */
  replacePending(requests: NotificationRequest[], labels: NotificationLabels): Promise<void>;
  display(request: NotificationRequest, labels: NotificationLabels): Promise<void>;
  /** Removes displayed notifications, and leaves their triggers pending. */
  dismiss(ids: string[]): Promise<void>;
  /** Call it once, at start. `handleEvent` also gets background events and the press that launched the app. */
  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void;
}
