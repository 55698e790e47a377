import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClientSummary, excludeRows, usePagedQuery } from '@/api';
import { Avatar, type ButtonProps, ListRow, QueryList, Text } from '@/components';

type ClientListProps = {
  search?: string;
  excludedIds?: string[];
  header?: ReactNode;
  emptyAction?: ButtonProps;
  onSelect: (client: ClientSummary) => void;
};

export function ClientList({ search, excludedIds, header, emptyAction, onSelect }: ClientListProps) {
  const { t } = useTranslation();
  const query = usePagedQuery('listClients', { search });
  return (
    <QueryList
      query={excludeRows(query, excludedIds)}
      variant="rows"
      search={search}
      header={header}
      emptyState={{
        icon: Building,
        title: t('crm.noClients'),
        message: t('crm.noClientsMessage'),
        action: emptyAction,
      }}
      renderItem={(client) => (
        <ListRow
          title={client.name}
          subtitle={client.contactName || client.email}
          leading={<Avatar name={client.name} />}
          trailing={
            <Text variant="bodySmall" color="textSecondary">
              {t('common.eventCount', { count: client.eventCount })}
            </Text>
          }
          hasChevron
          onPress={() => onSelect(client)}
        />
      )}
    />
  );
}
