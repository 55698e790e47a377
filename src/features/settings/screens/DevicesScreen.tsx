import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { type DeviceSession, useDeleteDeviceSessionMutation, usePagedQuery } from '@/api';
import {
  Badge,
  Button,
  Header,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  QueryList,
  Screen,
  useOverlays,
} from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { ChangePasswordRow } from '../components/ChangePasswordRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { formatElapsed } = useLocale();
  const { confirm, showToast } = useOverlays();
  const [deleteSession] = useDeleteDeviceSessionMutation();

  async function signOutDevice({ id, deviceName }: DeviceSession): Promise<void> {
    const title = t('settings.devices.signOutNamed', { name: deviceName });
    const message = t('settings.devices.signOutWarning');
    if (await confirm({ title, message, confirmLabel: t('settings.signOut'), isDestructive: true })) {
      await deleteSession({ id }).unwrap();
      showToast(t('settings.devices.signedOut'));
    }
  }

  return (
    <Screen header={<Header title={t('settings.devices.title')} />}>
      <QueryList
        query={usePagedQuery('listDeviceSessions', {})}
        variant="rows"
        header={<Notice tone="info" icon={ShieldCheck} message={t('settings.devices.help')} />}
        footer={
          <ListCard>
            <ChangePasswordRow />
          </ListCard>
        }
        emptyState={{ icon: Smartphone, title: t('settings.devices.title') }}
        renderItem={(device) => (
          <ListRow
            title={device.deviceName}
            subtitle={joinDetails(device.operatingSystem, !device.isCurrent && formatElapsed(device.refreshedAt))}
            leading={<IconTile icon={Smartphone} tone={device.isCurrent ? 'success' : 'neutral'} />}
            trailing={
              device.isCurrent ? (
                <Badge tone="success" icon={Check} label={t('settings.devices.current')} />
              ) : (
                <Button
                  variant="danger"
                  isSmall
                  label={t('settings.signOut')}
                  accessibilityLabel={t('settings.devices.signOutNamed', { name: device.deviceName })}
                  onPress={() => signOutDevice(device)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
