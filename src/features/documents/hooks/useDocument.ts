import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import { api, useGetDocumentQuery } from '@/api';
import { invalidateAllQueries } from '@/offline/cacheMiddleware';
import { useAppDispatch } from '@/state/hooks';

const POLLING_INTERVAL_MS = 1500;

/** Polls while the email is being sent. The outcome can change the event's status, so everything is then refetched. */
export function useDocument(documentId: string | undefined) {
  const dispatch = useAppDispatch();
  const queryArgument = documentId ? { id: documentId } : skipToken;
  const { currentData } = api.endpoints.getDocument.useQueryState(queryArgument);
  const isSending = currentData?.deliveryState === 'sending';
  const wasSendingRef = useRef(isSending);

  useEffect(() => {
    if (wasSendingRef.current && !isSending) {
      dispatch(invalidateAllQueries());
    }
    wasSendingRef.current = isSending;
  }, [dispatch, isSending]);

  return useGetDocumentQuery(queryArgument, { pollingInterval: isSending ? POLLING_INTERVAL_MS : 0 });
}
