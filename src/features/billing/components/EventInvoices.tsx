import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useGetEventBillingQuery } from '@/api';
import { Button, IconTile, ListCard, ListRow, RefreshErrorNotice, Skeleton } from '@/components';

import { useOpenInvoice } from '../hooks/useOpenInvoice';
import { InvoiceCard } from './InvoiceCard';
import { InvoiceRow } from './InvoiceRow';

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
