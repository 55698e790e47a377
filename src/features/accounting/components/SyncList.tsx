import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type AccountingSync,
  type AccountingSyncCounts,
  extendRefetch,
  usePagedQuery,
  useRetryFailedAccountingSyncsMutation,
} from '@/api';
import { Button, Card, ChipRow, type Option, QueryList, SectionHeader, Text } from '@/components';
import { joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { SyncRow } from './SyncRow';

const STATUSES = ['failed', 'queued', 'synced'] as const;

type StatusFilter = AccountingSync['status'] | undefined;
type SyncListProps = { counts: AccountingSyncCounts; header: ReactNode; onRefresh: () => unknown };

export function SyncList({ counts, header, onRefresh }: SyncListProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useLocale();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<StatusFilter>();
  const [retryFailedSyncs] = useRetryFailedAccountingSyncsMutation();
  const query = usePagedQuery('listAccountingSyncs', { status });
  const { refetch } = query;

  // The overview is polled, so a change in its counts means that these rows are stale.
  useEffect(() => {
    refetch();
  }, [counts, refetch]);

  const statusOptions: Option<StatusFilter>[] = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`status.sync.${value}`), count: counts[value] })),
  ];

  function getOpenAction({ invoiceId, eventId }: AccountingSync) {
    if (invoiceId) {
      return () => navigation.navigate('InvoiceDetail', { invoiceId });
    }
    return eventId ? () => navigation.navigate('EventDetail', { eventId, tab: 'payments' }) : undefined;
  }

  return (
    <QueryList
      query={extendRefetch(query, onRefresh)}
      variant="rows"
      skeleton="textRows"
      header={
        <>
          {header}
          <SectionHeader
            title={t('accounting.activity')}
            action={
              counts.failed > 1 && (
                <Button variant="plain" label={t('accounting.retryAll')} onPress={() => retryFailedSyncs().unwrap()} />
              )
            }
          />
          <ChipRow options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      emptyState={
        <Card>
          <Text color="textSecondary" isCentered>
            {t('accounting.noActivity')}
          </Text>
        </Card>
      }
      renderItem={(sync) => (
        <SyncRow
          sync={sync}
          title={sync.clientName}
          subtitle={joinDetails(sync.number ?? t(`accounting.kinds.${sync.kind}`), sync.date && formatDate(sync.date))}
          amountText={sync.amount && formatMoney(sync.amount)}
          onPress={getOpenAction(sync)}
        />
      )}
    />
  );
}
