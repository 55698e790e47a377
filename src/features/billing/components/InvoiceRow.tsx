import { useTranslation } from 'react-i18next';

import type { InvoiceSummary } from '@/api';
import { ListRow, Text } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { InvoiceStatusBadge } from './InvoiceStatusBadge';

/** The title defaults to the invoice's kind. */
export function InvoiceRow({ invoice, title }: { invoice: InvoiceSummary; title?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDeduction, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const isUnpaid = Number(invoice.amountDue) > 0;
  const formatAmount = invoice.kind === 'credit_note' ? formatDeduction : formatMoney;
  return (
    <ListRow
      overline={invoice.number}
      title={title ?? t(`billing.kinds.${invoice.kind}`)}
      subtitle={
        isUnpaid ? t('billing.dueOn', { date: formatDate(invoice.dueDate) }) : formatDate(invoice.issueDate, 'medium')
      }
      trailing={
        <>
          <Text variant="title" isNumeric>
            {formatAmount(isUnpaid ? invoice.amountDue : invoice.gross)}
          </Text>
          <InvoiceStatusBadge status={invoice.status} />
        </>
      }
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
