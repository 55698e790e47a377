import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationData, Unsubscribe } from '../DeviceServices';

const DUPLICATE_WINDOW_MS = 5000;

let pressListener: ((data: NotificationData) => void) | null = null;
let unhandledNotification: Notification | undefined;
let lastPress: { id?: string; reportedAt: number } | null = null;

function reportPress(notification: Notification | undefined): void {
  if (!notification) {
    return;
  }
  unhandledNotification = pressListener ? undefined : notification;
  // Some Android phones report a launching press both as an event and as the initial notification.
  const isDuplicate =
    lastPress !== null && lastPress.id === notification.id && Date.now() - lastPress.reportedAt < DUPLICATE_WINDOW_MS;
  if (pressListener && !isDuplicate) {
    lastPress = { id: notification.id, reportedAt: Date.now() };
    pressListener(notification.data as NotificationData);
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

// A press that launches the app arrives before any component has mounted.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export function subscribeToPress(listener: (data: NotificationData) => void): Unsubscribe {
  pressListener = listener;
  reportPress(unhandledNotification);
  if (Platform.OS === 'android') {
    // From Android 12, a launching press may send no event.
    notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
  }
  return () => {
    pressListener = null;
  };
}
