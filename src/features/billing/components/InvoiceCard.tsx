import { useTranslation } from 'react-i18next';

import { type InvoiceSummary } from '@/api';
import { DocumentCard, DocumentStatusBadge, useDocument } from '@/features/documents';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { getDisplayAmount, isUnpaid } from '../invoiceAmounts';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

export function InvoiceCard({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useAppNavigation();
  const document = useDocument(invoice.documentId).currentData;
  return (
    <DocumentCard
      documentId={invoice.documentId}
      title={t(`billing.kinds.${invoice.kind}`)}
      subtitle={invoice.number || t('billing.numberedOnSend')}
      badge={
        document?.deliveryState ? (
          <DocumentStatusBadge document={document} />
        ) : (
          <InvoiceStatusBadge status={invoice.status} />
        )
      }
      amount={getDisplayAmount(invoice)}
      amountCaption={isUnpaid(invoice) ? t('billing.dueOn', { date: formatDate(invoice.dueDate) }) : undefined}
      needsSending={invoice.status === 'draft' || document?.deliveryState === 'failed'}
      onOpen={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
