import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { type api, fetchPage, type Page, type PagedEndpointName, type RowOf } from '@/api';
import type { AppThunk, RootState } from '@/state/store';

import { storeResponses } from './offlineCacheSlice';

type Endpoints = typeof api.endpoints;
type DetailEndpointName<Row> = {
  [Name in keyof Endpoints]: Row extends Endpoints[Name]['Types']['ResultType'] ? Name : never;
}[keyof Endpoints];

/** Without a subscription, a query is stored for offline use but not refetched after each mutation. */
export const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Stores `data` that no query owns. `selectEntry` reads it. */
export function storeEntry(key: string, data: unknown) {
  return storeResponses({ entries: { [key]: data }, receivedAt: new Date().toISOString() });
}

export function selectEntry(state: RootState, key: string): unknown {
  return state.offlineCache.entries[key]?.data;
}

export function getCacheKey(endpointName: string, queryArgs: object): string {
  // The default serializer does not read `endpointDefinition`.
  return defaultSerializeQueryArgs({ endpointName, queryArgs, endpointDefinition: undefined as never });
}

/**
 * Stores each row of every page of `listName` as the response of `detailName` to `{ id }`, so that one request serves
 * many screens. Resolves to the rows, or to undefined if a page failed or the user changed.
 */
export function prefetchDetails<ListName extends PagedEndpointName>(
  listName: ListName,
  detailName: DetailEndpointName<RowOf<ListName>>,
  getId: (row: RowOf<ListName>) => string,
): AppThunk<Promise<RowOf<ListName>[] | undefined>> {
  return async (dispatch, getState) => {
    const accountId = getState().session.account?.id;
    const rows: RowOf<ListName>[] = [];
    let page: Page<RowOf<ListName>> | undefined;
    do {
      page = (await dispatch(fetchPage(listName, {}, page?.nextCursor ?? null))).data;
      const { account, tokens } = getState().session;
      if (!page || !tokens || account?.id !== accountId) {
        return undefined;
      }
      const entries = Object.fromEntries(page.results.map((row) => [getCacheKey(detailName, { id: getId(row) }), row]));
      dispatch(storeResponses({ entries, receivedAt: new Date().toISOString() }));
      rows.push(...page.results);
    } while (page.nextCursor);
    return rows;
  };
}
