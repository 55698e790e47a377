import { type PagedEndpointName, paginationApi } from '@/api';
import type { AppThunk } from '@/state/store';

import { getCacheKey, storeEntry } from './prefetch';

/** Replaces the row with `rowId` in the unfiltered list `endpointName`. Resolves to false if that list is not loaded. */
export function replaceListedRow(
  endpointName: PagedEndpointName,
  rowId: string,
  newRow: unknown,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const queryArgs = { endpointName };
    // A response in flight may predate `newRow`.
    const getRunningQuery = () => dispatch(paginationApi.util.getRunningQueryThunk('listPages', queryArgs));
    for (let query = getRunningQuery(); query; query = getRunningQuery()) {
      await query;
    }
    dispatch(
      paginationApi.util.updateQueryData('listPages', queryArgs, ({ pages }) => {
        for (const { results } of pages) {
          const index = results.findIndex((row) => (row as { id: string }).id === rowId);
          if (index >= 0) {
            results[index] = newRow;
          }
        }
      }),
    );
    const { data } = paginationApi.endpoints.listPages.select(queryArgs)(getState());
    if (data) {
      dispatch(storeEntry(getCacheKey('listPages', queryArgs), data));
    }
    return data !== undefined;
  };
}
