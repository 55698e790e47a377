import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { type ClientMatch, useListClientMatchesQuery } from '@/api';
import { Avatar, ListRow, QueryList, SearchInput, Sheet, useSearch } from '@/components';
import { joinDetails } from '@/i18n';

type ClientSearchSheetProps = { onSelect: (client: ClientMatch) => void; onClose: () => void };

export function ClientSearchSheet({ onSelect, onClose }: ClientSearchSheetProps) {
  const { t } = useTranslation();
  const { search, searchInputProps } = useSearch();
  return (
    <Sheet title={t('requests.approve.findClient')} onClose={onClose} hasList>
      <QueryList
        query={useListClientMatchesQuery({ search })}
        variant="rows"
        search={search}
        header={<SearchInput label={t('common.search')} {...searchInputProps} />}
        emptyState={{ icon: Users, title: t('requests.approve.noClients') }}
        renderItem={(client) => (
          <ListRow
            title={client.name}
            subtitle={joinDetails(client.contactName, client.email)}
            leading={<Avatar name={client.name} />}
            onPress={() => onSelect(client)}
          />
        )}
      />
    </Sheet>
  );
}
