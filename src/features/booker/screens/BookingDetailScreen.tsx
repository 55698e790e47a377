import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { type BookingDetail, useGetBookingQuery } from '@/api';
import { Card, Header, Notice, QueryView, Row, Screen, useIsNarrowWindow } from '@/components';
import { EventDocumentList } from '@/features/documents';
import { NoteCard, OrderDetails, OrderSkeleton } from '@/features/requests';
import { joinDetails } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useAccount } from '@/state/hooks';

import { BookingBar } from '../components/BookingBar';
import { BookingLinks } from '../components/BookingLinks';
import { BookingPriceCard } from '../components/BookingPriceCard';
import { BookingStatusBadge } from '../components/BookingStatusBadge';

function BookingCards({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation();
  const business = useAccount().business.name;
  return (
    <>
      {booking.requestStatus === 'pending' && (
        <Notice tone="warning" icon={Clock} message={t('booker.pendingNote', { business })} />
      )}
      {booking.event?.status === 'draft' && (
        <Notice tone="success" icon={CircleCheck} message={t('booker.approvedNote', { business })} />
      )}
      {booking.requestStatus === 'declined' && (
        <NoteCard title={t('requests.detail.declineReason')} icon={CircleX} note={booking.declineReason} />
      )}
      <Card>
        <OrderDetails order={booking} dishLabels={booking.dishNames} />
      </Card>
      <BookingLinks booking={booking} />
      {booking.dietary !== '' && (
        <NoteCard title={t('requests.detail.dietaryNote')} icon={Utensils} note={booking.dietary} />
      )}
      <BookingPriceCard booking={booking} />
      {booking.event && <EventDocumentList eventId={booking.event.id} />}
    </>
  );
}

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation();
  const bookingQuery = useGetBookingQuery({ id: route.params.requestId });
  const booking = bookingQuery.currentData;
  const isNarrowWindow = useIsNarrowWindow();
  const badge = booking && <BookingStatusBadge booking={booking} />;
  const header = (
    <Header
      title={booking?.title ?? t('tabs.Events')}
      subtitle={booking && joinDetails(booking.number, booking.title !== booking.endClient && booking.endClient)}
      actions={!isNarrowWindow && badge}
    >
      {isNarrowWindow && badge && <Row>{badge}</Row>}
    </Header>
  );
  return (
    <Screen header={header} footer={booking?.event && <BookingBar booking={booking} />}>
      <QueryView query={bookingQuery} skeleton={<OrderSkeleton />}>
        {(loadedBooking) => <BookingCards booking={loadedBooking} />}
      </QueryView>
    </Screen>
  );
}
