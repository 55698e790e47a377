import { useTranslation } from 'react-i18next';

import type { InvoiceSummary } from '@/api';
import { Amount, ListRow } from '@/components';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { getDisplayAmount, isUnpaid } from '../invoiceAmounts';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

/** The title defaults to the invoice's kind. */
export function InvoiceRow({ invoice, title }: { invoice: InvoiceSummary; title?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDeduction, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const formatAmount = invoice.kind === 'credit_note' ? formatDeduction : formatMoney;
  return (
    <ListRow
      overline={invoice.number}
      title={title ?? t(`billing.kinds.${invoice.kind}`)}
      subtitle={
        isUnpaid(invoice)
          ? t('billing.dueOn', { date: formatDate(invoice.dueDate) })
          : formatDate(invoice.issueDate, 'medium')
      }
      trailing={
        <>
          <Amount amount={formatAmount(getDisplayAmount(invoice))} />
          <InvoiceStatusBadge status={invoice.status} />
        </>
      }
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
