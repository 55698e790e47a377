import { useGetRequestOverviewQuery } from '@/api';

const POLLING_INTERVAL_MS = 60_000;

/** Returns the number for the Requests tab's badge, or undefined when no request is pending. */
export function usePendingRequestCount(): number | undefined {
  const { data } = useGetRequestOverviewQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  return data?.pendingCount || undefined;
}
