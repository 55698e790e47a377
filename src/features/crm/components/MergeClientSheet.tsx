import { useTranslation } from 'react-i18next';

import { type Client, type ClientSummary, useMergeClientsMutation } from '@/api';
import { SearchInput, Sheet, useDescribeError, useOverlays, useSearch } from '@/components';

import { ClientList } from './ClientList';

export function MergeClientSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const { t } = useTranslation();
  const { confirm, showToast } = useOverlays();
  const describeError = useDescribeError();
  const { search, searchInputProps } = useSearch();
  const [mergeClients] = useMergeClientsMutation();

  async function confirmMerge(duplicate: ClientSummary): Promise<void> {
    const names = { duplicate: duplicate.name, client: client.name };
    if (
      await confirm({
        title: t('crm.mergeTitle', names),
        message: t('crm.mergeMessage', names),
        confirmLabel: t('crm.merge'),
        isDestructive: true,
      })
    ) {
      const { error } = await mergeClients({ id: client.id, clientMergeRequest: { duplicateId: duplicate.id } });
      showToast(error ? describeError(error) : t('crm.merged'), { isError: Boolean(error) });
      onClose();
    }
  }

  return (
    <Sheet title={t('crm.mergeDuplicate')} onClose={onClose} hasList>
      <ClientList
        search={search}
        excludedIds={[client.id]}
        header={<SearchInput label={t('common.search')} {...searchInputProps} />}
        onSelect={confirmMerge}
      />
    </Sheet>
  );
}
