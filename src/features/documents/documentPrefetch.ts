import { api } from '@/api';
import { PREFETCH_OPTIONS } from '@/offline/prefetch';
import type { AppThunk } from '@/state/store';

import { isEarlierVersion, QUOTE_KINDS } from './documentKinds';

const { getDocument, listEventDocuments } = api.endpoints;

/** Stores an event's document list, and the proposal and contract that can be sent offline. */
export function prefetchDocuments(eventId: string): AppThunk<Promise<{ isSuccess: boolean }>> {
  return async (dispatch) => {
    const listResult = await dispatch(listEventDocuments.initiate({ id: eventId }, PREFETCH_OPTIONS));
    const documents = listResult.data ?? [];
    const quoteResults = await Promise.all(
      documents
        .filter((document) => QUOTE_KINDS.includes(document.kind) && !isEarlierVersion(documents, document))
        .map(({ id }) => dispatch(getDocument.initiate({ id }, PREFETCH_OPTIONS))),
    );
    return { isSuccess: [listResult, ...quoteResults].every(({ isSuccess }) => isSuccess) };
  };
}
