import { useEffect } from 'react';

import { type PurchaseOrder, useGetPurchaseOrderQuery } from '@/api';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';
import { useAppDispatch } from '@/state/hooks';

const POLLING_INTERVAL_MS = 1500;

/** Polls while the order's email is being sent. The outcome changes the shortfalls, so everything is then refetched. */
export function useDeliveryPolling({ id, deliveryState }: Pick<PurchaseOrder, 'id' | 'deliveryState'>): void {
  const dispatch = useAppDispatch();
  const skip = deliveryState !== 'sending';
  const { currentData, isFetching } = useGetPurchaseOrderQuery({ id }, { skip, pollingInterval: POLLING_INTERVAL_MS });
  const isPending = !skip && (isFetching || currentData?.deliveryState === 'sending');

  useEffect(() => {
    function refetchQueries(): void {
      dispatch(invalidateAllQueries());
    }
    return isPending ? refetchQueries : undefined;
  }, [dispatch, isPending]);
}
