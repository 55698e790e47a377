import { useTranslation } from 'react-i18next';

import { useGetBusinessQuery } from '@/api';
import { Header, QueryPlaceholder, Screen, ScrollBody } from '@/components';
import { NotificationPermissionNotice } from '@/features/notifications';
import { useAccount } from '@/state/hooks';

import { BusinessSettings } from '../components/BusinessSettings';
import { DataSettings } from '../components/DataSettings';
import { PersonalSettings } from '../components/PersonalSettings';

/** The personal settings render outside the query's states, so that sign-out works without a server. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useGetBusinessQuery();
  return (
    <Screen header={<Header title={t('settings.title')} subtitle={account.business.name} />}>
      <ScrollBody onRefresh={query.refetch}>
        <NotificationPermissionNotice />
        {query.currentData ? (
          <BusinessSettings business={query.currentData} />
        ) : (
          <QueryPlaceholder query={query} skeleton="rows" />
        )}
        {account.role === 'owner' && <DataSettings />}
        <PersonalSettings />
      </ScrollBody>
    </Screen>
  );
}
