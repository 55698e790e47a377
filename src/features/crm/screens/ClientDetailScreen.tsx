import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteClientMutation, useGetClientQuery, usePagedQuery } from '@/api';
import {
  Header,
  MenuButton,
  QueryBoundary,
  QueryList,
  Screen,
  SectionHeader,
  useDestructiveConfirmations,
  useOverlays,
} from '@/components';
import { EventRow } from '@/features/events';
import type { ScreenProps } from '@/navigation';

import { ClientDetails } from '../components/ClientDetails';
import { ClientFormSheet } from '../components/ClientFormSheet';
import { MergeClientSheet } from '../components/MergeClientSheet';

export function ClientDetailScreen({ navigation, route }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { confirmDeletion } = useDestructiveConfirmations();
  const clientQuery = useGetClientQuery({ id: clientId });
  const eventsQuery = usePagedQuery('listEvents', { clientId, isNewestFirst: true });
  const [deleteClient] = useDeleteClientMutation();
  const [openSheet, setOpenSheet] = useState<'form' | 'billing' | 'merge' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const client = clientQuery.currentData;

  async function removeClient(): Promise<void> {
    if (await confirmDeletion(t('crm.deleteTitle', { name: client?.name }))) {
      await deleteClient({ id: clientId }).unwrap();
      showToast(t('crm.deleted'));
      navigation.goBack();
    }
  }

  function openNewRequest(): void {
    const initialAnswers = client && {
      endClient: client.name,
      contactName: client.contactName,
      contactEmail: client.email,
      contactPhone: client.phone,
      language: client.language,
    };
    navigation.navigate('RequestEditor', { initialAnswers });
  }

  const menuButton = client && (
    <MenuButton
      variant="headerSubtle"
      title={client.name}
      actions={[
        { label: t('tabs.NewRequest'), icon: Plus, onPress: openNewRequest },
        { label: t('crm.editClient'), icon: Pencil, onPress: () => setOpenSheet('form') },
        { label: t('crm.mergeDuplicate'), icon: Merge, onPress: () => setOpenSheet('merge') },
        !eventsQuery.currentData?.length && {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: removeClient,
        },
      ]}
    />
  );
  return (
    <Screen
      header={
        <Header title={client?.name ?? t('common.endClient')} subtitle={client?.contactName} actions={menuButton} />
      }
    >
      <QueryBoundary query={clientQuery}>
        {(loadedClient) => (
          <QueryList
            query={eventsQuery}
            variant="rows"
            header={
              <>
                <ClientDetails
                  client={loadedClient}
                  onEdit={() => setOpenSheet('form')}
                  onEditBilling={() => setOpenSheet('billing')}
                />
                <SectionHeader title={t('crm.history')} />
              </>
            }
            emptyState={{
              icon: CalendarDays,
              title: t('crm.noEvents'),
              action: { label: t('tabs.NewRequest'), onPress: openNewRequest },
            }}
            renderItem={(event) => <EventRow event={event} />}
          />
        )}
      </QueryBoundary>
      {client && openSheet === 'form' && <ClientFormSheet client={client} onClose={closeSheet} />}
      {client && openSheet === 'billing' && <ClientFormSheet client={client} isBillingOnly onClose={closeSheet} />}
      {client && openSheet === 'merge' && <MergeClientSheet client={client} onClose={closeSheet} />}
    </Screen>
  );
}
