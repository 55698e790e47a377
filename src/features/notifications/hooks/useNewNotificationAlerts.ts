import { useEffect, useRef } from 'react';

import { type Notification, useGetUnreadNotificationsQuery } from '@/api';
import { type DeviceServices, useDeviceServices } from '@/device/DeviceServices';
import { useAccount } from '@/state/hooks';

import type { PressData } from '../targets';

const POLLING_INTERVAL_MS = 20_000;
/** Keeps a first sign-in on a new device from displaying old unread notifications. */
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_STORED_ID_COUNT = 500;

async function displayNewNotifications(
  { notifications, storage }: DeviceServices,
  userId: string,
  newestUnread: Notification[],
): Promise<void> {
  const storageKey = `notifications.displayedIds.${userId}`;
  const displayedIds: string[] = JSON.parse((await storage.getItem(storageKey)) ?? '[]');
  for (const { id, title, body, kind, targetId, createdAt } of [...newestUnread].reverse()) {
    if (!displayedIds.includes(id) && Date.now() - Date.parse(createdAt) < MAX_AGE_MS) {
      const data = { userId, kind, targetId, notificationId: id } satisfies PressData;
      await notifications.display({ id, title, body, data });
      displayedIds.push(id);
      await storage.setItem(storageKey, JSON.stringify(displayedIds.slice(-MAX_STORED_ID_COUNT)));
    }
  }
}

/** Polls the unread notifications and displays each one once on this device. */
export function useNewNotificationAlerts(isPermitted: boolean): void {
  const deviceServices = useDeviceServices();
  const userId = useAccount().id;
  const newestUnread = useGetUnreadNotificationsQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS }).data?.newest;
  // Runs are sequential, so that each one reads the IDs that the previous one stored.
  const previousRunRef = useRef(Promise.resolve());

  useEffect(() => {
    if (isPermitted && newestUnread) {
      const startRun = () => displayNewNotifications(deviceServices, userId, newestUnread);
      previousRunRef.current = previousRunRef.current.then(startRun, startRun);
    }
  }, [deviceServices, isPermitted, newestUnread, userId]);
}
