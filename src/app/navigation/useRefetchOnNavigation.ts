import { useEffect } from 'react';

import { navigationRef } from '@/navigation';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

export const MIN_REFETCH_INTERVAL_MS = 15_000;

/** Tabs and covered screens stay mounted, so returning to one would not otherwise load other users' changes. */
export function useRefetchOnNavigation(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    let refetchedAt = Date.now();
    return navigationRef.addListener('state', () => {
      if (!isOffline && Date.now() - refetchedAt >= MIN_REFETCH_INTERVAL_MS) {
        refetchedAt = Date.now();
        dispatch(invalidateAllQueries());
      }
    });
  }, [dispatch, isOffline]);
}
