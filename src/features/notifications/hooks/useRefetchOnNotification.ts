import { useEffect, useRef } from 'react';

import { useGetUnreadNotificationsQuery } from '@/api';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';
import { useAppDispatch } from '@/state/hooks';

/** A notification reports someone else's write, such as a request, signature or payment, so the screens are refetched. */
export function useRefetchOnNotification(): void {
  const dispatch = useAppDispatch();
  const newestUnread = useGetUnreadNotificationsQuery().data?.newest;
  const previousUnreadRef = useRef(newestUnread);

  useEffect(() => {
    const newestId = newestUnread?.[0]?.id;
    if (newestId && previousUnreadRef.current?.every(({ id }) => id !== newestId)) {
      dispatch(invalidateAllQueries());
    }
    previousUnreadRef.current = newestUnread;
  }, [dispatch, newestUnread]);
}
