import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extendRefetch, type ListInvoicesApiArg, useGetReceivablesQuery, usePagedQuery } from '@/api';
import { ChipRow, Header, HeaderButton, type Option, QueryList, Screen, SearchInput, useSearch } from '@/components';
import type { ScreenProps } from '@/navigation';

import { HeadlineCardSkeleton } from '../components/BillingSkeleton';
import { InvoiceRow } from '../components/InvoiceRow';
import { ReceivablesCard } from '../components/ReceivablesCard';

type StatusFilter = ListInvoicesApiArg['status'];

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<StatusFilter>();
  const { search, searchInputProps } = useSearch();
  const invoicesQuery = usePagedQuery('listInvoices', { status, search });
  const receivablesQuery = useGetReceivablesQuery();
  const receivables = receivablesQuery.currentData;
  const statusOptions: Option<StatusFilter>[] = [
    { value: undefined, label: t('common.all') },
    { value: 'outstanding', label: t('billing.outstanding'), count: receivables?.outstandingCount },
    { value: 'overdue', label: t('billing.overdue'), count: receivables?.overdueCount },
    { value: 'paid', label: t('status.payment.paid') },
  ];
  const hasNoInvoices = !status && !search && invoicesQuery.currentData?.length === 0;
  const firstInvoiceState = {
    title: t('billing.list.emptyTitle'),
    message: t('billing.list.emptyMessage'),
    action: { label: t('billing.list.chooseEvent'), onPress: () => navigation.popTo('Tabs', { screen: 'Events' }) },
  };
  return (
    <Screen
      header={
        <Header
          title={t('billing.list.title')}
          actions={
            <HeaderButton
              label={t('billing.tax.title')}
              icon={Percent}
              variant="headerSubtle"
              onPress={() => navigation.navigate('TaxSummary')}
            />
          }
        />
      }
    >
      <QueryList
        query={extendRefetch(invoicesQuery, receivablesQuery.refetch)}
        search={search}
        variant="rows"
        header={
          !hasNoInvoices && (
            <>
              {receivables && <ReceivablesCard receivables={receivables} />}
              {!receivables && receivablesQuery.isFetching && <HeadlineCardSkeleton />}
              <SearchInput label={t('billing.list.search')} {...searchInputProps} />
              <ChipRow options={statusOptions} value={status} onChange={setStatus} />
            </>
          )
        }
        emptyState={{
          icon: ReceiptText,
          ...(status ? { title: t('billing.list.noneWithStatus') } : firstInvoiceState),
        }}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} title={invoice.buyerName} />}
      />
    </Screen>
  );
}
