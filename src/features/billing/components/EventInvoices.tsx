import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { type InvoiceSummary, useGetEventBillingQuery } from '@/api';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  RefreshErrorNotice,
  Row,
  Skeleton,
  Text,
} from '@/components';
import { DocumentStatusBadge, DocumentThumbnail, useDocument } from '@/features/documents';
import { useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { useOpenInvoice } from '../hooks/useOpenInvoice';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

const SKELETON_HEIGHT = 76;
const CREATION_ACTIONS = [
  { kind: 'deposit', action: 'invoice_deposit' },
  { kind: 'final', action: 'invoice_event' },
] as const;

/** The newest invoice as a card, then the invoices that can be created, then the earlier ones. */
export function EventInvoices({ eventId }: { eventId: string }) {
  const { currentData: billing, error, refetch } = useGetEventBillingQuery({ id: eventId });
  if (!billing) {
    return error ? <RefreshErrorNotice error={error} onRetry={refetch} /> : <Skeleton height={SKELETON_HEIGHT} />;
  }
  const [newestInvoice, ...earlierInvoices] = billing.invoices;
  const draftKinds = billing.invoices.filter(({ status }) => status === 'draft').map(({ kind }) => kind);
  const creationActions = CREATION_ACTIONS.filter(
    ({ kind, action }) => billing.availableActions.includes(action) && !draftKinds.includes(kind),
  );
  return (
    <>
      {newestInvoice && <InvoiceCard invoice={newestInvoice} />}
      {creationActions.length + earlierInvoices.length > 0 && (
        <ListCard>
          {creationActions.map(({ kind }) => (
            <NewInvoiceRow key={kind} eventId={eventId} kind={kind} />
          ))}
          {earlierInvoices.map((invoice) => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function NewInvoiceRow({ eventId, kind }: { eventId: string; kind: 'deposit' | 'final' }) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  return (
    <ListRow
      title={t(`billing.kinds.${kind}`)}
      subtitle={t('documents.notSentYet')}
      leading={<IconTile icon={ReceiptText} tone="neutral" />}
      trailing={
        <Button
          label={t('billing.create')}
          accessibilityLabel={t('billing.createNamed', { name: t(`billing.kinds.${kind}`) })}
          variant="secondary"
          isSmall
          onPress={() => openInvoice(eventId, kind)}
        />
      }
    />
  );
}

function InvoiceCard({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const document = useDocument(invoice.documentId).currentData;
  const isUnpaid = Number(invoice.amountDue) > 0;
  const needsSending = invoice.status === 'draft' || document?.deliveryState === 'failed';
  return (
    <Card gap="lg">
      <Row gap="lg">
        <DocumentThumbnail documentId={invoice.documentId} />
        <Column gap="xs" fill>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="heading3" role="heading">
              {t(`billing.kinds.${invoice.kind}`)}
            </Text>
            {document?.deliveryState ? (
              <DocumentStatusBadge document={document} />
            ) : (
              <InvoiceStatusBadge status={invoice.status} />
            )}
          </Row>
          <Text color="textSecondary">{invoice.number || t('billing.numberedOnSend')}</Text>
          <Row gap="sm" align="baseline" wrap>
            <Text variant="heading2" isNumeric>
              {formatMoney(isUnpaid ? invoice.amountDue : invoice.gross)}
            </Text>
            {isUnpaid && (
              <Text variant="bodySmall" color="textSecondary">
                {t('billing.dueOn', { date: formatDate(invoice.dueDate) })}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      <Button
        label={needsSending ? t('billing.review') : t('billing.viewDetails')}
        variant={needsSending ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
      />
    </Card>
  );
}
