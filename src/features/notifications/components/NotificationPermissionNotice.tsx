import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceServices();
  if (useNotificationPermission() !== 'denied') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('notifications.permissionDenied')}
      action={<Button variant="plain" label={t('notifications.turnOn')} onPress={openAppSettings} />}
    />
  );
}
