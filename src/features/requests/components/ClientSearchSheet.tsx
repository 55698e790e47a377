import { useTranslation } from 'react-i18next';

import type { ClientSummary } from '@/api';
import { SearchInput, Sheet, useSearch } from '@/components';
import { ClientList } from '@/features/crm';

type ClientSearchSheetProps = { onSelect: (client: ClientSummary) => void; onClose: () => void };

export function ClientSearchSheet({ onSelect, onClose }: ClientSearchSheetProps) {
  const { t } = useTranslation();
  const { search, searchInputProps } = useSearch();
  const searchInput = <SearchInput label={t('common.search')} {...searchInputProps} />;
  return (
    <Sheet title={t('requests.approve.findClient')} onClose={onClose} hasList>
      <ClientList search={search} header={searchInput} onSelect={onSelect} />
    </Sheet>
  );
}
