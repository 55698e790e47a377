import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  NotificationService,
} from '../DeviceServices';

// Android allows 50 trigger notifications and iOS 64.
const MAX_SCHEDULED_COUNT = 50;

let pressListener: ((data: NotificationData) => void) | null = null;
let unhandledPress: NotificationData | null = null;

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type !== EventType.PRESS) {
    return;
  }
  const data = detail.notification?.data as NotificationData;
  if (pressListener) {
    pressListener(data);
  } else {
    unhandledPress = data;
  }
}

// A press that launches the app arrives before any component has mounted.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: 'default', name: 'Tureen', importance: AndroidImportance.HIGH });
  return { ...notification, android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } } };
}

export const notifications: NotificationService = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),

  async display(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },

  async replaceScheduled(scheduledNotifications) {
    await notifee.cancelTriggerNotifications();
    const upcoming = scheduledNotifications
      .filter(({ timestamp }) => timestamp > Date.now())
      .sort((first, second) => first.timestamp - second.timestamp);
    for (const { timestamp, ...notification } of upcoming.slice(0, MAX_SCHEDULED_COUNT)) {
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    }
  },

  subscribeToPress(listener) {
    pressListener = listener;
    if (unhandledPress) {
      listener(unhandledPress);
      unhandledPress = null;
    }
    return () => {
      pressListener = null;
    };
  },
};
