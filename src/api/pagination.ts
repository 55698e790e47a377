import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import type { ApiError } from './errors';
import { addTagTypes, generatedApi } from './generated';
import type { QueryState } from './queryState';

export type Page<Row> = { nextCursor: string | null; results: Row[] };
type Endpoints = typeof generatedApi.endpoints;
type ResultOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];
export type PagedEndpointName = {
  [Name in keyof Endpoints]: ResultOf<Name> extends Page<unknown> ? Name : never;
}[keyof Endpoints];
export type RowOf<Name extends PagedEndpointName> = ResultOf<Name> extends Page<infer Row> ? Row : never;
type FiltersOf<Name extends PagedEndpointName> = Omit<Endpoints[Name]['Types']['QueryArg'], 'cursor'>;
type PagedQueryOptions = { skip?: boolean; pollingInterval?: number; refetchOnMountOrArgChange?: boolean };
export type PagedQueryState<Row> = QueryState<Row[]> & { refetchRows: () => Promise<Row[]> };
type PageResult<Row> = { data: Page<Row>; error?: undefined } | { data?: undefined; error: ApiError };

/** The server keeps a first page small so that it draws quickly. Larger following pages save round trips. */
const FOLLOWING_PAGE_SIZE = 100;

/** Returns a thunk that requests the page at `cursor`, or the first page for null. */
export function fetchPage<Name extends PagedEndpointName>(endpointName: Name, filters: object, cursor: string | null) {
  return async (dispatch: BaseQueryApi['dispatch']): Promise<PageResult<RowOf<Name>>> => {
    // Any query endpoint gives `initiate` its type.
    const endpoint = generatedApi.endpoints[endpointName as 'getAccount'];
    const pageArgs = {
      ...(cursor && { pageSize: FOLLOWING_PAGE_SIZE }),
      ...filters,
      cursor: cursor ?? undefined,
    } as never;
    const { data, error } = await dispatch(endpoint.initiate(pageArgs, { subscribe: false, forceRefetch: true }));
    return error ? { error: error as ApiError } : { data: data as unknown as Page<RowOf<Name>> };
  };
}

function flattenPages<Row>(pages: Page<unknown>[]): Row[] {
  return pages.flatMap((page) => page.results as Row[]);
}

/** The generator writes no infinite queries, so this one pages through any generated list endpoint. */
export const paginationApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<unknown>, { endpointName: PagedEndpointName }, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
      providesTags: addTagTypes,
      queryFn: ({ queryArg: { endpointName, ...filters }, pageParam }, { dispatch }) =>
        dispatch(fetchPage(endpointName, filters, pageParam)),
    }),
  }),
});

export function usePagedQuery<Name extends PagedEndpointName>(
  endpointName: Name,
  filters: FiltersOf<Name>,
  options?: PagedQueryOptions,
): PagedQueryState<RowOf<Name>> {
  const query = paginationApi.useListPagesInfiniteQuery({ ...filters, endpointName }, options);
  const pages = query.currentData?.pages;
  const rows = useMemo(() => pages && flattenPages<RowOf<Name>>(pages), [pages]);
  return {
    currentData: rows,
    error: query.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
    refetchRows: async () => flattenPages((await query.refetch().unwrap()).pages),
    fetchNextPage: query.hasNextPage ? query.fetchNextPage : undefined,
  };
}

/** A `usePagedQuery` that loads the following pages in the background. A refetch replaces all pages at once. */
export function useAllPagesQuery<Name extends PagedEndpointName>(
  endpointName: Name,
  filters: FiltersOf<Name>,
  options?: PagedQueryOptions,
): PagedQueryState<RowOf<Name>> & { isComplete: boolean } {
  const query = usePagedQuery(endpointName, filters, options);
  const { currentData: rows, error, fetchNextPage, isFetching } = query;
  useEffect(() => {
    if (rows && !isFetching && !error) {
      fetchNextPage?.();
    }
  }, [error, fetchNextPage, isFetching, rows]);
  return { ...query, isComplete: rows !== undefined && !fetchNextPage };
}

/** Returns a thunk that loads the first page, or reloads the loaded ones, in the cache that `usePagedQuery` reads. */
export function prefetchFirstPage<Name extends PagedEndpointName>(endpointName: Name, filters: FiltersOf<Name>) {
  return paginationApi.endpoints.listPages.initiate(
    { ...filters, endpointName },
    { subscribe: false, forceRefetch: true },
  );
}
