import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { QuoteRequestDetail } from '@/api';
import { Card, Column, Divider, IconButton, Row, Text } from '@/components';
import { buildEmailUrl, buildPhoneUrl } from '@/device/contactUrls';
import { useDeviceServices } from '@/device/DeviceServices';
import { isolateLeftToRight, joinDetails } from '@/i18n';

import { OrderDetails } from './OrderDetails';

export function AnswersCard({ request }: { request: QuoteRequestDetail }) {
  const { t } = useTranslation();
  const { openUrl } = useDeviceServices();
  const { booker, contactName, contactEmail, contactPhone } = request;
  const contactLines = booker
    ? [t('requests.detail.booker', { name: joinDetails(booker.name, booker.company) })]
    : [contactName, contactEmail, contactPhone && isolateLeftToRight(contactPhone)].filter(Boolean);
  const dishLabels = request.review.dishes.map(({ name, portions, isMealChoice }) =>
    isMealChoice ? t('requests.detail.dishPortions', { name, portions }) : name,
  );
  return (
    <Card gap="sm">
      <Column gap="xxs">
        <Row gap="sm">
          <Column gap="xxs" fill>
            <Text variant="caption" color="textSecondary">
              {t('common.endClient')}
            </Text>
            <Text variant="heading2">{request.endClient}</Text>
          </Column>
          {contactPhone !== '' && (
            <IconButton
              icon={Phone}
              label={t('common.phone')}
              variant="secondary"
              onPress={() => openUrl(buildPhoneUrl(contactPhone))}
            />
          )}
          {contactEmail !== '' && (
            <IconButton
              icon={Mail}
              label={t('common.email')}
              variant="secondary"
              onPress={() => openUrl(buildEmailUrl(contactEmail))}
            />
          )}
        </Row>
        {contactLines.length > 0 && (
          <Text variant="bodySmall" color="textSecondary" selectable>
            {contactLines.join('\n')}
          </Text>
        )}
      </Column>
      <Divider />
      <OrderDetails order={request} dishLabels={dishLabels} />
    </Card>
  );
}
