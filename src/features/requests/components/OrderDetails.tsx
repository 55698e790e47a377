import { useTranslation } from 'react-i18next';

import { Column, Divider, Row, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

type OrderDetailsProps = {
  order: { serviceAt: string; headcount: number; venue: string; packageName: string };
  dishLabels: string[];
};

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="xxs" accessible style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </Column>
  );
}

/** The time, headcount, venue and menu of a request or a booking, as the content of a `Card`. */
export function OrderDetails({ order, dishLabels }: OrderDetailsProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, getToday, toLocalDate } = useLocale();
  const isThisYear = toLocalDate(order.serviceAt).slice(0, 4) === getToday().slice(0, 4);
  return (
    <>
      <Row align="flex-start" wrap>
        <LabelledValue
          label={t('requests.detail.service')}
          value={formatDateTime(order.serviceAt, isThisYear ? 'short' : 'full')}
        />
        <LabelledValue label={t('common.guests')} value={formatNumber(order.headcount)} />
        {order.venue !== '' && <LabelledValue label={t('common.venue')} value={order.venue} />}
      </Row>
      <Divider />
      <Column gap="xxs">
        <LabelledValue label={t('requests.detail.menu')} value={order.packageName} />
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(...dishLabels)}
        </Text>
      </Column>
    </>
  );
}
