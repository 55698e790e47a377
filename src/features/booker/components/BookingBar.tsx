import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api';
import { Button, StickyBar } from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';

import { isAwaitingClient } from '../bookingStatus';
import { useOpenNewRequest } from '../hooks/useOpenNewRequest';

export function BookingBar({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceServices();
  const bookAgain = useOpenNewRequest(booking.event?.id);
  const signingUrl = isAwaitingClient(booking) ? booking.clientPageUrl : null;
  return (
    <StickyBar>
      <Button
        label={t('requests.form.bookAgain')}
        variant={signingUrl ? 'secondary' : 'primary'}
        onPress={bookAgain}
        fill
      />
      {signingUrl !== null && <Button label={t('booker.signAndPay')} onPress={() => openUrl(signingUrl)} fill />}
    </StickyBar>
  );
}
