import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from '../DeviceServices';
import { subscribeToPress } from './notificationPresses';

// Android allows 50 trigger notifications and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

let previousScheduling = Promise.resolve();

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Tureen',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...notification,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

/** An idle Android phone defers notifee's default trigger, and notifee drops an exact alarm that is not permitted. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function replaceTriggers(scheduledNotifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  const alarmManager = { type: await getAlarmType() };
  const upcoming = scheduledNotifications
    .filter(({ timestamp }) => timestamp > Date.now())
    .sort((first, second) => first.timestamp - second.timestamp);
  for (const { timestamp, ...notification } of upcoming.slice(0, MAX_SCHEDULED_COUNT)) {
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager,
    });
  }
}

export const notifications: NotificationService = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),
  subscribeToPress,

  async display(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },

  replaceScheduled(scheduledNotifications) {
    // Calls are sequential, so that an earlier one cannot add a trigger after a later one has cancelled them.
    const startScheduling = () => replaceTriggers(scheduledNotifications);
    previousScheduling = previousScheduling.then(startScheduling, startScheduling);
    return previousScheduling;
  },
};
