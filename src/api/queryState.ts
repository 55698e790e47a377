/** What `QueryView` and `QueryList` read from a query hook. */
export type QueryState<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  fetchNextPage?: () => unknown;
};

/** Returns `query` with a `refetch` that also runs `refetchOther`, for a screen that shows two queries. */
export function extendRefetch<Data>(query: QueryState<Data>, refetchOther: () => unknown): QueryState<Data> {
  return { ...query, refetch: () => Promise.all([query.refetch(), refetchOther()]) };
}

export function excludeRows<Row extends { id: string }>(
  query: QueryState<Row[]>,
  excludedIds: readonly string[] = [],
): QueryState<Row[]> {
  return { ...query, currentData: query.currentData?.filter(({ id }) => !excludedIds.includes(id)) };
}
