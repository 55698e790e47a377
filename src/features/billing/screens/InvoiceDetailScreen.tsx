import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { type DocumentDetail, type InvoiceDetail, useGetInvoiceQuery } from '@/api';
import { Header, Notice, QueryBoundary, Screen, ScrollBody } from '@/components';
import { InvoiceSyncCard } from '@/features/accounting';
import {
  DocumentPreviewCard,
  DocumentSkeleton,
  RecipientsCard,
  ShareDocumentButton,
  useDocument,
} from '@/features/documents';
import { MissingSettingsNotices } from '@/features/settings';
import { joinDetails } from '@/i18n';
import type { ScreenProps } from '@/navigation';

import { BuyerCard } from '../components/BuyerCard';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceBar } from '../components/InvoiceBar';
import { InvoiceListCard } from '../components/InvoiceListCard';
import { InvoiceStatusCard } from '../components/InvoiceStatusCard';
import { InvoiceTotalsCard } from '../components/InvoiceTotalsCard';
import { TaxNumberSheet } from '../components/TaxNumberSheet';
import { useSendInvoice } from '../hooks/useSendInvoice';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const invoiceQuery = useGetInvoiceQuery({ id: route.params.invoiceId });
  const invoice = invoiceQuery.currentData?.invoice;
  return (
    <Screen
      header={
        <Header
          isPlain
          title={t(`billing.kinds.${invoice?.kind ?? 'final'}`)}
          subtitle={invoice && joinDetails(invoice.number || t('status.document.draft'), invoice.buyerName)}
          actions={invoice && <ShareDocumentButton documentId={invoice.documentId} />}
        />
      }
    >
      <QueryBoundary query={invoiceQuery} skeleton={<DocumentSkeleton />}>
        {(detail) => <DocumentBoundary key={detail.invoice.id} detail={detail} onRefresh={invoiceQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}

type InvoiceBodyProps = {
  detail: InvoiceDetail;
  document: DocumentDetail;
  isRefreshing: boolean;
  onRefresh: () => unknown;
};

function DocumentBoundary({ detail, onRefresh }: Pick<InvoiceBodyProps, 'detail' | 'onRefresh'>) {
  const documentQuery = useDocument(detail.invoice.documentId);
  const refreshQueries = () => Promise.all([onRefresh(), documentQuery.refetch()]);
  return (
    <QueryBoundary query={documentQuery} skeleton={<DocumentSkeleton />}>
      {(document) => (
        <InvoiceBody
          detail={detail}
          document={document}
          isRefreshing={documentQuery.isFetching}
          onRefresh={refreshQueries}
        />
      )}
    </QueryBoundary>
  );
}

function InvoiceBody({ detail, document, isRefreshing, onRefresh }: InvoiceBodyProps) {
  const { t } = useTranslation();
  const { recipients, setRecipients, sendInvoice, isTaxNumberMissing, setIsTaxNumberMissing } =
    useSendInvoice(document);
  const { invoice, corrections } = detail;
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {invoice.status === 'draft' ? (
          <MissingSettingsNotices />
        ) : (
          <InvoiceStatusCard invoice={invoice} recipients={document.recipients} />
        )}
        {invoice.status !== 'draft' && <InvoiceSyncCard invoiceId={invoice.id} />}
        {corrections.isOutdated && <Notice tone="warning" icon={History} message={t('billing.outdated')} />}
        <DocumentPreviewCard documentId={document.id} />
        <InvoiceTotalsCard {...detail} />
        <InvoiceListCard invoices={corrections.relatedInvoices} />
        <RecipientsCard recipients={recipients} onChange={setRecipients} />
        <BuyerCard invoice={invoice} />
        <InvoiceActions {...detail} />
      </ScrollBody>
      <InvoiceBar
        {...detail}
        document={document}
        isRefreshing={isRefreshing}
        hasRecipients={recipients.length > 0}
        onSend={sendInvoice}
      />
      {isTaxNumberMissing && <TaxNumberSheet onClose={() => setIsTaxNumberMissing(false)} />}
    </>
  );
}
