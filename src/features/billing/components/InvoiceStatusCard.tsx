import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/api';
import { ListCard, ListRow } from '@/components';
import { useLocale } from '@/i18n';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceStatusCard({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const isUnpaid = Number(invoice.amountDue) > 0;
  return (
    <ListCard>
      <ListRow
        title={t('billing.issuedOn', { date: formatDate(invoice.issueDate, 'medium') })}
        subtitle={isUnpaid ? t('billing.dueOn', { date: formatDate(invoice.dueDate) }) : invoice.creditReason}
        trailing={<InvoiceStatusBadge status={invoice.status} />}
      />
    </ListCard>
  );
}
