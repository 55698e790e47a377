import CircleX from 'lucide-react-native/icons/circle-x';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '@/api';
import { Button, Card, Column, DateTile, Notice, Row, Text, Touchable } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useOpenNewRequest } from '../hooks/useOpenNewRequest';
import { BookingStatusBadge } from './BookingStatusBadge';

export function BookingCard({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTime, formatWholeMoney, getToday, toLocalDate } = useLocale();
  const bookAgain = useOpenNewRequest(booking.event?.id);
  const guestCount = t('common.guestCount', { count: booking.headcount });
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('BookingDetail', { requestId: booking.id })}>
        <Row align="flex-start">
          <DateTile value={booking.serviceAt} />
          <Column gap="xs" fill>
            <Text variant="title">{booking.title}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {joinDetails(formatTime(booking.serviceAt), guestCount, booking.packageName)}
            </Text>
            <Row gap="xs" justify="space-between" wrap>
              <BookingStatusBadge booking={booking} />
              <Text variant="heading3">{formatWholeMoney(booking.totals.gross)}</Text>
            </Row>
          </Column>
        </Row>
      </Touchable>
      {booking.declineReason !== '' && <Notice tone="neutral" icon={CircleX} message={booking.declineReason} />}
      {booking.event && toLocalDate(booking.serviceAt) < getToday() && (
        <Button label={t('requests.form.bookAgain')} icon={Repeat} variant="secondary" isSmall onPress={bookAgain} />
      )}
    </Card>
  );
}
