import { useTranslation } from 'react-i18next';

import type { Invoice, Recipient } from '@/api';
import { Card, Row, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { getDisplayAmount, isUnpaid } from '../invoiceAmounts';
import { HeadlineAmount } from './HeadlineAmount';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { ReminderButton } from './ReminderButton';

export function InvoiceStatusCard({ invoice, recipients }: { invoice: Invoice; recipients: Recipient[] }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const isDue = isUnpaid(invoice);
  return (
    <Card gap="sm">
      <Row gap="xs" align="flex-start" justify="space-between" wrap>
        <HeadlineAmount label={isDue ? t('billing.amountDue') : t('common.total')} amount={getDisplayAmount(invoice)} />
        <InvoiceStatusBadge status={invoice.status} />
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {joinDetails(
          t('billing.issuedOn', { date: formatDate(invoice.issueDate, 'medium') }),
          isDue ? t('billing.dueOn', { date: formatDate(invoice.dueDate) }) : invoice.creditReason,
        )}
      </Text>
      {isDue && <ReminderButton invoice={invoice} recipients={recipients} />}
    </Card>
  );
}
