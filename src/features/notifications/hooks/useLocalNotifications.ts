import { useEffect } from 'react';

import { useMarkNotificationReadMutation } from '@/api';
import { useDeviceServices } from '@/device/DeviceServices';
import { useAccount } from '@/state/hooks';

import { openNotificationTarget, type PressData } from '../targets';
import { useNewNotificationAlerts } from './useNewNotificationAlerts';
import { useNotificationPermission } from './useNotificationPermission';
import { useRefetchOnNotification } from './useRefetchOnNotification';
import { useReminders } from './useReminders';

export function useLocalNotifications(): void {
  const { notifications } = useDeviceServices();
  const { id: accountId, role } = useAccount();
  const [markRead] = useMarkNotificationReadMutation();
  const isPermitted = useNotificationPermission() === 'granted';
  useNewNotificationAlerts(isPermitted);
  useRefetchOnNotification();
  useReminders(isPermitted);

  useEffect(
    () =>
      notifications.subscribeToPress((data) => {
        const { userId, notificationId, ...target } = data as PressData;
        // A displayed notification outlives the session of the user that it was for.
        if (userId !== accountId) {
          return;
        }
        if (notificationId) {
          markRead({ id: notificationId });
        }
        openNotificationTarget(target, role);
      }),
    [accountId, markRead, notifications, role],
  );
}
