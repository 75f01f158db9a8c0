import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { getMinuteOfDay, toDayNumber, toLocalDate, toZonedTime } from '@/domain/time';
import {
  getRepeatDayCount,
  PLATFORM_CAPABILITIES,
  type SchedulingCapabilities,
  type Trigger,
} from '@/domain/trigger';
import type {
  NotificationAccess,
  NotificationEvent,
  NotificationLabels,
  NotificationRequest,
  NotificationService,
} from '@/services/NotificationService';

export interface FakeNotification extends NotificationRequest {
  labels: NotificationLabels;
}

/** Returns the first firing of `trigger` after the instant `after`, by the platform's own rule. */
function getNextFiring(trigger: Trigger, after: number, { repeatMode }: SchedulingCapabilities): number {
  const repeatDayCount = getRepeatDayCount(trigger);
  if (repeatDayCount === null) return trigger.timestamp;
  if (repeatMode === 'interval') {
    const intervalMs = repeatDayCount * millisecondsInDay;
    return (
      trigger.timestamp + Math.max(0, Math.floor((after - trigger.timestamp) / intervalMs) + 1) * intervalMs
    );
  }
  const minuteOfDay = getMinuteOfDay(toZonedTime(trigger.timestamp));
  for (let day = toDayNumber(after); ; day++) {
    const timestamp = toLocalDate(day, minuteOfDay).getTime();
    if (timestamp > after && (day - toDayNumber(trigger.timestamp)) % repeatDayCount === 0) return timestamp;
  }
}

/**
 * Delivers notifications on the JavaScript clock, with the behaviour of `platform` that scheduling relies on:
 * its trigger limit, its way of repeating, and no delivery events on iOS.
 */
export class FakeNotificationService implements NotificationService {
  readonly capabilities: SchedulingCapabilities;
  readonly hasVibrationControl: boolean;
  readonly displayedStore = createStore<{ displayed: FakeNotification[] }>(() => ({ displayed: [] }));
  /** Every delivery so far. */
  readonly deliveries: { deliveredAt: number; title: string }[] = [];
  access: NotificationAccess = {
    isPermitted: true,
    hasBlockedChannel: false,
    hasExactAlarms: true,
    hasPowerManager: false,
  };
  /** The user's answer to the permission prompt. */
  grantsPermission = true;
  /** Defers every alarm, as Android does with inexact ones. */
  deliveryDelayMs = 0;
  private pending: { notification: FakeNotification; firesAt: number }[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private handleEvent: ((event: NotificationEvent) => Promise<void>) | undefined;

  constructor(private readonly platform: keyof typeof PLATFORM_CAPABILITIES) {
    this.capabilities = PLATFORM_CAPABILITIES[platform];
    this.hasVibrationControl = platform === 'android';
  }

  get displayed(): FakeNotification[] {
    return this.displayedStore.getState().displayed;
  }

  async getAccess(): Promise<NotificationAccess> {
    return { ...this.access };
  }

  async requestPermission(): Promise<boolean> {
    this.access.isPermitted ||= this.grantsPermission;
    return this.access.isPermitted;
  }

  async openAlarmSettings(): Promise<void> {
    this.access.hasExactAlarms = true;
  }

  async openPowerManagerSettings(): Promise<void> {}

  async listPending(): Promise<Trigger[]> {
    return this.pending.map(({ notification }) => notification.trigger);
  }

  async listDisplayed(): Promise<Trigger[]> {
    return this.displayed.map(({ trigger }) => trigger);
  }

  async replacePending(requests: NotificationRequest[], labels: NotificationLabels): Promise<void> {
    const now = Date.now();
    if (requests.length > this.capabilities.maxTriggerCount) {
      throw new RangeError(`${requests.length} requests exceed maxTriggerCount`);
    }
    if (requests.some(({ trigger }) => trigger.timestamp <= now))
      throw new RangeError('A timestamp is not in the future');
    this.pending = requests.map((request) => ({
      notification: { ...request, labels },
      firesAt: getNextFiring(request.trigger, now, this.capabilities),
    }));
    this.startTimer();
  }

  async display(request: NotificationRequest, labels: NotificationLabels): Promise<void> {
    this.deliver({ ...request, labels });
  }

  async dismiss(ids: string[]): Promise<void> {
    this.displayedStore.setState({
      displayed: this.displayed.filter(({ trigger }) => !ids.includes(trigger.id)),
    });
  }

  setEventHandler(handleEvent: (event: NotificationEvent) => Promise<void>): void {
    this.handleEvent = handleEvent;
  }

  /** Presses a notification or one of its buttons, which also removes it. */
  async respond(
    { trigger }: FakeNotification,
    type: Exclude<NotificationEvent['type'], 'delivered'>,
  ): Promise<void> {
    await this.dismiss([trigger.id]);
    await this.handleEvent?.({ type, trigger });
  }

  private deliver(notification: FakeNotification): void {
    const { trigger, title } = notification;
    if (this.access.isPermitted) {
      this.deliveries.push({ deliveredAt: Date.now(), title });
      const others = this.displayed.filter((other) => other.trigger.id !== trigger.id);
      this.displayedStore.setState({ displayed: [...others, notification] });
    }
    if (this.platform === 'android') void this.handleEvent?.({ type: 'delivered', trigger });
  }

  private startTimer(): void {
    clearTimeout(this.timer);
    if (this.pending.length === 0) return;
    const delayMs =
      Math.min(...this.pending.map(({ firesAt }) => firesAt)) + this.deliveryDelayMs - Date.now();
    // setTimeout overflows after 24 days.
    this.timer = setTimeout(() => this.fireDueTriggers(), Math.min(delayMs, millisecondsInDay));
  }

  private fireDueTriggers(): void {
    const now = Date.now();
    const dueEntries = this.pending.filter(({ firesAt }) => firesAt + this.deliveryDelayMs <= now);
    for (const entry of dueEntries) {
      entry.firesAt = getNextFiring(entry.notification.trigger, now, this.capabilities);
      if (entry.firesAt <= now) this.pending = this.pending.filter((other) => other !== entry);
      this.deliver(entry.notification);
    }
    this.startTimer();
  }
}
