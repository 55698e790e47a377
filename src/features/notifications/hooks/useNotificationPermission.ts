import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type DeviceServices, type NotificationPermission, useDeviceServices } from '@/device/DeviceServices';

// Android reports `denied` before the first request, so the permission alone cannot tell whether it was requested.
const HAS_REQUESTED_KEY = 'notifications.hasRequestedPermission';

async function resolvePermission({ notifications, storage }: DeviceServices): Promise<NotificationPermission> {
  if (await storage.getItem(HAS_REQUESTED_KEY)) {
    return notifications.getPermission();
  }
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  return notifications.requestPermission();
}

/** Requests the permission once per installation, and reads it again whenever the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermission {
  const deviceServices = useDeviceServices();
  const [permission, setPermission] = useState<NotificationPermission>('undetermined');

  useEffect(() => {
    resolvePermission(deviceServices).then(setPermission);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        deviceServices.notifications.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [deviceServices]);

  return permission;
}
