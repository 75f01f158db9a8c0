import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

import type { ReminderTrigger } from '@/domain/trigger';
import { createI18n } from '@/locales/createI18n';
import { DeviceNotificationService } from '@/services/DeviceNotificationService';
import { buildNotificationLabels } from '@/services/notificationRequests';
import type { NotificationRequest } from '@/services/NotificationService';

import { NOW } from '../support/builders';

// Only the native module is replaced, so that Notifee's own validators check every call.
jest.mock('@notifee/react-native', () => {
  const methods: Record<string, unknown> = { ANDROID_API_LEVEL: 35 };
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = new Proxy(methods, {
    get: (_target, name: string) => (methods[name] ??= jest.fn(async () => undefined)),
  });
  return jest.requireActual('@notifee/react-native');
});

const native = NativeModules.NotifeeApiModule;
const service = new DeviceNotificationService();
const labels = buildNotificationLabels(createI18n('en').t);
const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');
const createChannels = jest.spyOn(notifee, 'createChannels');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');

const TRIGGER: ReminderTrigger = {
  kind: 'weekly',
  id: 'tablets:weekly:1',
  timestamp: Date.parse('2027-01-18T08:00Z'),
  reminderId: 'tablets',
  dueDate: '2027-01-18',
  time: '08:00',
};
const NOTIFICATION = { id: TRIGGER.id, data: { trigger: JSON.stringify(TRIGGER) } };

function makeRequest(fields: Partial<NotificationRequest> = {}): NotificationRequest {
  return {
    trigger: TRIGGER,
    title: 'Morning tablets',
    body: 'Ana · 08:00',
    sound: 'chime',
    vibrate: true,
    actions: ['taken', 'snooze'],
    ...fields,
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  native.getTriggerNotificationIds.mockResolvedValue([]);
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 1 } });
  native.getChannels.mockResolvedValue([]);
  native.getPowerManagerInfo.mockResolvedValue({ activity: null });
});

it.each([
  ['daily', RepeatFrequency.DAILY],
  ['oneShot', RepeatFrequency.NONE],
  ['snooze', RepeatFrequency.NONE],
] as const)('gives a %s trigger the repeat frequency %d', async (kind, repeatFrequency) => {
  await service.replacePending([makeRequest({ trigger: { ...TRIGGER, kind } })], labels);
  expect(createTrigger.mock.calls[0]![1]).toMatchObject({ repeatFrequency });
});

it('cancels only the triggers that are no longer requested', async () => {
  const cancelTriggers = jest.spyOn(notifee, 'cancelTriggerNotifications');
  native.getTriggerNotificationIds.mockResolvedValue([TRIGGER.id, 'deleted:daily']);
  await service.replacePending([makeRequest()], labels);
  expect(cancelTriggers.mock.calls).toEqual([[['deleted:daily']]]);
});

it('creates the other triggers when one is rejected', async () => {
  const pastRequest = makeRequest({ trigger: { ...TRIGGER, id: 'past', timestamp: NOW } });
  await expect(service.replacePending([pastRequest, makeRequest()], labels)).rejects.toThrow(
    'must be in the future',
  );
  expect(native.createTriggerNotification).toHaveBeenCalledTimes(1);
});

it('lists only its own pending triggers', async () => {
  native.getTriggerNotifications.mockResolvedValue([
    { notification: NOTIFICATION },
    { notification: { id: 'other' } },
  ]);
  expect(await service.listPending()).toEqual([TRIGGER]);
});

it.each([-1, 0])('reports authorization status %d as not permitted', async (authorizationStatus) => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm: 1 } });
  expect(await service.getAccess([])).toEqual({
    isPermitted: false,
    hasBlockedChannel: false,
    hasExactAlarms: true,
    hasPowerManager: false,
  });
});

it.each([
  [EventType.DELIVERED, undefined, ['delivered']],
  [EventType.PRESS, 'default', ['pressed']],
  [EventType.ACTION_PRESS, 'taken', ['taken']],
  [EventType.ACTION_PRESS, 'snooze', ['snooze']],
  [EventType.TRIGGER_NOTIFICATION_CREATED, undefined, []],
])('forwards background event %d with action %s as %j', async (type, actionId, expectedTypes) => {
  const handleEvent = jest.fn();
  service.setEventHandler(handleEvent);
  const pressAction = actionId === undefined ? undefined : { id: actionId };
  await onBackgroundEvent.mock.calls[0]![0]({ type, detail: { notification: NOTIFICATION, pressAction } });
  expect(handleEvent.mock.calls).toEqual(
    expectedTypes.map((expectedType) => [{ type: expectedType, trigger: TRIGGER }]),
  );
});

it('handles foreground events like background events', () => {
  service.setEventHandler(jest.fn());
  expect(onForegroundEvent).toHaveBeenCalledWith(onBackgroundEvent.mock.calls[0]![0]);
});

if (Platform.OS === 'android') {
  it('creates an exact repeating alarm with its buttons', async () => {
    await service.replacePending([makeRequest()], labels);
    expect(createTrigger.mock.calls).toEqual([
      [
        {
          ...NOTIFICATION,
          title: 'Morning tablets',
          body: 'Ana · 08:00',
          android: {
            channelId: 'reminders-chime-vibration',
            smallIcon: 'notification_icon',
            color: '#2E7D32',
            category: 'reminder',
            visibility: AndroidVisibility.PRIVATE,
            showTimestamp: true,
            pressAction: { id: 'default' },
            actions: [
              { title: 'Taken', pressAction: { id: 'taken' } },
              { title: 'Snooze 10 minutes', pressAction: { id: 'snooze' } },
            ],
            importance: AndroidImportance.HIGH,
            defaults: [AndroidDefaults.LIGHTS, AndroidDefaults.VIBRATE],
            sound: 'chime',
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: TRIGGER.timestamp,
          repeatFrequency: RepeatFrequency.WEEKLY,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ],
    ]);
  });

  it('creates an inexact alarm without exact-alarm access', async () => {
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1, android: { alarm: 0 } });
    await service.replacePending([makeRequest()], labels);
    expect(createTrigger.mock.calls[0]![1]).toMatchObject({
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('creates one channel for each pair of sound and vibration', async () => {
    const defaultRequest = makeRequest({ sound: 'default' });
    await service.replacePending(
      [defaultRequest, defaultRequest, makeRequest({ sound: 'silent', vibrate: false })],
      labels,
    );
    const shared = { importance: AndroidImportance.HIGH, visibility: AndroidVisibility.PRIVATE };
    expect(createChannels).toHaveBeenCalledWith([
      {
        ...shared,
        id: 'reminders-default-vibration',
        name: 'Reminders: Phone default, with vibration',
        sound: 'default',
        vibration: true,
      },
      { ...shared, id: 'reminders-silent-no-vibration', name: 'Reminders: Silent', vibration: false },
    ]);
  });

  it('escapes markup in a title', async () => {
    await service.display(makeRequest({ title: 'Insulin if <b>7 & up' }), labels);
    expect(native.displayNotification.mock.calls[0][0].title).toBe('Insulin if &lt;b&gt;7 &amp; up');
  });

  it.each([
    ['chime', true],
    ['bell', false],
  ] as const)('reports a blocked chime channel for the sound %s as %s', async (sound, expected) => {
    native.getChannels.mockResolvedValue([{ id: 'reminders-chime-vibration', blocked: true }]);
    expect((await service.getAccess([{ sound, vibrate: true }])).hasBlockedChannel).toBe(expected);
  });

  it.each([
    [{ id: 'default' }, 1],
    [{ id: 'taken' }, 0],
    [undefined, 0],
  ])('forwards a launch with the press action %j %d times', async (pressAction, expectedCount) => {
    const handleEvent = jest.fn();
    native.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION, pressAction });
    service.setEventHandler(handleEvent);
    await jest.advanceTimersByTimeAsync(0);
    expect(handleEvent).toHaveBeenCalledTimes(expectedCount);
  });
} else {
  it('creates a repeating calendar trigger with its category', async () => {
    await service.replacePending([makeRequest()], labels);
    expect(createTrigger.mock.calls).toEqual([
      [
        {
          ...NOTIFICATION,
          title: 'Morning tablets',
          body: 'Ana · 08:00',
          ios: { interruptionLevel: 'timeSensitive', categoryId: 'taken-snooze', sound: 'chime.wav' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: TRIGGER.timestamp,
          repeatFrequency: RepeatFrequency.WEEKLY,
        },
      ],
    ]);
  });

  it('registers the buttons as categories', async () => {
    await service.replacePending([], labels);
    const snooze = { id: 'snooze', title: 'Snooze 10 minutes' };
    expect(native.setNotificationCategories).toHaveBeenCalledWith([
      { id: 'snooze', actions: [snooze] },
      { id: 'taken-snooze', actions: [{ id: 'taken', title: 'Taken' }, snooze] },
    ]);
  });

  it.each([
    ['default', 'default'],
    ['silent', undefined],
  ] as const)('passes the sound %s as %s', async (sound, expected) => {
    await service.display(makeRequest({ sound }), labels);
    expect(native.displayNotification.mock.calls[0][0].ios.sound).toBe(expected);
  });
}
