import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Header, Notice, QueryBoundary, Screen, ScrollBody } from '@/components';

import { ConnectionCard } from '../components/ConnectionCard';
import { ProviderList } from '../components/ProviderList';
import { SyncList } from '../components/SyncList';
import { useAccountingOverview } from '../hooks/useAccountingOverview';

export function AccountingScreen() {
  const { t } = useTranslation();
  const { query, isAuthorizing, connectProvider } = useAccountingOverview();
  return (
    <Screen header={<Header title={t('accounting.title')} />}>
      <QueryBoundary query={query}>
        {({ providers, connection, counts }) => {
          const content = (
            <>
              {isAuthorizing && <Notice tone="info" icon={ExternalLink} message={t('accounting.finishInBrowser')} />}
              {connection ? (
                <ConnectionCard connection={connection} onReconnect={() => connectProvider(connection.provider)} />
              ) : (
                <ProviderList providers={providers} onConnect={connectProvider} />
              )}
            </>
          );
          return connection?.startDate ? (
            <SyncList counts={counts} header={content} onRefresh={query.refetch} />
          ) : (
            <ScrollBody onRefresh={query.refetch}>{content}</ScrollBody>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
