import { type Action, isAction, type Middleware } from '@reduxjs/toolkit';

import { addTagTypes, api } from '@/api';
import type { AppDispatch, RootState } from '@/state/store';

import { storeResponses } from './offlineCacheSlice';

type RequestDetails = { endpointName: string; queryCacheKey: string; originalArgs?: Record<string, unknown> };
type RequestAction = Action & { meta: { arg: RequestDetails } };

/** Mutations that change no row, or that refetch by themselves. */
const NON_INVALIDATING_ENDPOINTS = ['replayAction', 'shareDownload', 'signOut', 'uploadMedia'];

/** Refetches every query on screen. Costs, portions and statuses derive from one another, so any write can change them. */
export function invalidateAllQueries() {
  return api.util.invalidateTags([...addTagTypes]);
}

function isStorable({ endpointName, originalArgs }: RequestDetails): boolean {
  const isPageOfPagedQuery = originalArgs !== undefined && 'cursor' in originalArgs;
  return !endpointName.startsWith('preview') && !originalArgs?.search && !isPageOfPagedQuery;
}

/** Copies each response to the persisted cache, and shows the copy while a query without data is loading or failing. */
export function createCacheMiddleware(): Middleware {
  return (store) => (next) => (action) => {
    const result = next(action);
    if (!isAction(action) || !action.type.startsWith('api/execute')) {
      return result;
    }
    const dispatch = store.dispatch as AppDispatch;
    const state = store.getState() as RootState;
    const request = (action as RequestAction).meta.arg;
    const cacheKey = request.queryCacheKey;
    const data = state.api.queries[cacheKey]?.data;
    const storedData = state.offlineCache.entries[cacheKey]?.data;

    if (action.type === 'api/executeQuery/pending' && data === undefined && storedData !== undefined) {
      const patch = { op: 'replace' as const, path: [], value: storedData };
      dispatch(api.util.patchQueryData(request.endpointName as never, request.originalArgs as never, [patch]));
    } else if (
      action.type === 'api/executeQuery/fulfilled' &&
      state.session.tokens &&
      data !== undefined &&
      isStorable(request)
    ) {
      dispatch(storeResponses({ entries: { [cacheKey]: data }, receivedAt: new Date().toISOString() }));
    } else if (
      action.type === 'api/executeMutation/fulfilled' &&
      !NON_INVALIDATING_ENDPOINTS.includes(request.endpointName)
    ) {
      dispatch(invalidateAllQueries());
    }
    return result;
  };
}
