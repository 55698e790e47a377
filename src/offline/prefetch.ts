import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import type { api } from '@/api';
import type { RootState } from '@/state/store';

import { storeResponses } from './offlineCacheSlice';

type Endpoints = typeof api.endpoints;

/** Without a subscription, a query is stored for offline use but not refetched after each mutation. */
export const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Stores `data` that no query owns. `selectEntry` reads it. */
export function storeEntry(key: string, data: unknown) {
  return storeResponses({ entries: { [key]: data }, receivedAt: new Date().toISOString() });
}

export function selectEntry(state: RootState, key: string): unknown {
  return state.offlineCache.entries[key]?.data;
}

/** Stores each of `rows` as the response of `endpointName` to `{ id }`, so that one list request serves many screens. */
export function storeDetails<Name extends keyof Endpoints, Row extends Endpoints[Name]['Types']['ResultType']>(
  endpointName: Name,
  rows: readonly Row[],
  getId: (row: Row) => string,
) {
  // The default serializer does not read `endpointDefinition`.
  const getCacheKey = (id: string) =>
    defaultSerializeQueryArgs({ endpointName, queryArgs: { id }, endpointDefinition: undefined as never });
  const entries = Object.fromEntries(rows.map((row) => [getCacheKey(getId(row)), row]));
  return storeResponses({ entries, receivedAt: new Date().toISOString() });
}
