import { useState } from 'react';

import {
  type AccountingProvider,
  api,
  useGetAccountingOverviewQuery,
  useStartAccountingAuthorizationMutation,
} from '@/api';
import { useDeviceServices } from '@/device/DeviceServices';

import { POLLING_INTERVAL_MS } from '../polling';

/** Polls while records are queued, and from the opening of the consent page until a new connection exists. */
export function useAccountingOverview() {
  const { openUrl } = useDeviceServices();
  const [startAuthorization] = useStartAccountingAuthorizationMutation();
  const [authorization, setAuthorization] = useState<{ previousConnectionId?: string } | null>(null);
  const overview = api.endpoints.getAccountingOverview.useQueryState().currentData;
  const connectionId = overview?.connection?.id;
  if (authorization && authorization.previousConnectionId !== connectionId) {
    setAuthorization(null);
  }
  const isAuthorizing = authorization !== null;
  const shouldPoll = isAuthorizing || Boolean(overview?.counts.queued);
  const query = useGetAccountingOverviewQuery(undefined, { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0 });

  async function connectProvider(provider: AccountingProvider['id']): Promise<void> {
    const { url } = await startAuthorization({ accountingAuthorizationRequest: { provider } }).unwrap();
    await openUrl(url);
    setAuthorization({ previousConnectionId: connectionId });
  }

  return { query, isAuthorizing, connectProvider };
}
