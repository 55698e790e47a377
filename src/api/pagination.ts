import { useMemo } from 'react';

import type { ApiError } from './errors';
import { addTagTypes, generatedApi } from './generated';
import type { QueryState } from './queryState';

type Page<Row> = { nextCursor: string | null; results: Row[] };
type Endpoints = typeof generatedApi.endpoints;
type ResultOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];
type PagedEndpointName = {
  [Name in keyof Endpoints]: ResultOf<Name> extends Page<unknown> ? Name : never;
}[keyof Endpoints];
type RowOf<Name extends PagedEndpointName> = ResultOf<Name> extends Page<infer Row> ? Row : never;
type FiltersOf<Name extends PagedEndpointName> = Omit<Endpoints[Name]['Types']['QueryArg'], 'cursor'>;

/** The generator writes no infinite queries, so this one pages through any generated list endpoint. */
const paginationApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<unknown>, { endpointName: string }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      providesTags: addTagTypes,
      async queryFn({ queryArg: { endpointName, ...filters }, pageParam }, { dispatch }) {
        // `usePagedQuery` has checked `filters` against the endpoint. Any query endpoint gives `initiate` its type.
        const endpoint = generatedApi.endpoints[endpointName as 'getAccount'];
        const pageArgs = { ...filters, cursor: pageParam ?? undefined } as never;
        const { data, error } = await dispatch(endpoint.initiate(pageArgs, { subscribe: false, forceRefetch: true }));
        return error ? { error: error as ApiError } : { data: data as unknown as Page<unknown> };
      },
    }),
  }),
});

export function usePagedQuery<Name extends PagedEndpointName>(
  endpointName: Name,
  filters: FiltersOf<Name>,
  options?: { skip?: boolean; pollingInterval?: number },
): QueryState<RowOf<Name>[]> {
  const query = paginationApi.useListPagesInfiniteQuery({ ...filters, endpointName }, options);
  const pages = query.currentData?.pages;
  const rows = useMemo(() => pages?.flatMap((page) => page.results as RowOf<Name>[]), [pages]);
  return {
    currentData: rows,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}

/** Returns a thunk that loads the first page into the cache that `usePagedQuery` reads. */
export function prefetchFirstPage<Name extends PagedEndpointName>(endpointName: Name, filters: FiltersOf<Name>) {
  return paginationApi.endpoints.listPages.initiate(
    { ...filters, endpointName },
    { subscribe: false, forceRefetch: true },
  );
}
