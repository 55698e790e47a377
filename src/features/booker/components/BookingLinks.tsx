import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api';
import { ActionRow, ListCard } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

import { isAwaitingClient } from '../bookingStatus';

/** While the client has yet to sign or pay, "Sign and pay" is in `BookingBar` instead. */
export function BookingLinks({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const { openUrl, shareText } = useDeviceServices();
  const { clientPageUrl, rsvpUrl } = booking;
  if (!clientPageUrl && !rsvpUrl) {
    return null;
  }
  return (
    <ListCard>
      {clientPageUrl && !isAwaitingClient(booking) && (
        <ActionRow
          label={t('booker.signAndPay')}
          description={t('booker.signAndPayHint')}
          icon={Signature}
          onPress={() => openUrl(clientPageUrl)}
        />
      )}
      {clientPageUrl && (
        <ActionRow
          label={t('booker.shareClientPage')}
          description={t('documents.link.description')}
          icon={Share}
          onPress={() => shareText(clientPageUrl)}
        />
      )}
      {rsvpUrl && (
        <ActionRow
          label={t('booker.collectRsvps')}
          description={t('booker.collectRsvpsHint')}
          icon={Users}
          onPress={() => shareText(rsvpUrl)}
        />
      )}
    </ListCard>
  );
}
