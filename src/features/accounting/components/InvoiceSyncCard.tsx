import { useTranslation } from 'react-i18next';

import { api, useListInvoiceSyncsQuery } from '@/api';
import { ListCard } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { POLLING_INTERVAL_MS } from '../polling';
import { SyncRow } from './SyncRow';

/** Renders nothing for an invoice that is not sent to an accounting package. */
export function InvoiceSyncCard({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const { formatElapsed } = useLocale();
  const syncs = api.endpoints.listInvoiceSyncs.useQueryState({ id: invoiceId }).currentData ?? [];
  const isQueued = syncs.some((sync) => sync.status === 'queued');
  useListInvoiceSyncsQuery({ id: invoiceId }, { pollingInterval: isQueued ? POLLING_INTERVAL_MS : 0 });
  if (syncs.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {syncs.map((sync) => (
        <SyncRow
          key={sync.id}
          sync={sync}
          title={sync.providerName}
          subtitle={joinDetails(
            sync.number ?? t(`accounting.kinds.${sync.kind}`),
            sync.syncedAt && formatElapsed(sync.syncedAt),
          )}
        />
      ))}
    </ListCard>
  );
}
