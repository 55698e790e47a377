import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api';
import { IconTile, ListCard, ListRow, type LucideIcon, useAsyncAction } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

type LinkRowProps = { title: string; subtitle: string; icon: LucideIcon; onPress: () => Promise<void> };

function LinkRow({ icon, onPress, ...rowProps }: LinkRowProps) {
  const [runAction] = useAsyncAction(onPress);
  return <ListRow {...rowProps} leading={<IconTile icon={icon} />} onPress={runAction} />;
}

export function BookingLinks({ booking: { clientPageUrl, rsvpUrl } }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const { openUrl, shareText } = useDeviceServices();
  if (!clientPageUrl && !rsvpUrl) {
    return null;
  }
  return (
    <ListCard>
      {clientPageUrl && (
        <LinkRow
          title={t('booker.signAndPay')}
          subtitle={t('booker.signAndPayHint')}
          icon={Signature}
          onPress={() => openUrl(clientPageUrl)}
        />
      )}
      {clientPageUrl && (
        <LinkRow
          title={t('booker.shareClientPage')}
          subtitle={t('booker.shareClientPageHint')}
          icon={Share}
          onPress={() => shareText(clientPageUrl)}
        />
      )}
      {rsvpUrl && (
        <LinkRow
          title={t('booker.collectRsvps')}
          subtitle={t('booker.collectRsvpsHint')}
          icon={Users}
          onPress={() => shareText(rsvpUrl)}
        />
      )}
    </ListCard>
  );
}
