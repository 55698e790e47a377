import type { ReactNode } from 'react';

import { hasErrorCode, type QueryState } from '@/api';

import { ScrollBody } from '../layout/ScrollBody';
import { ErrorState, RefreshErrorNotice } from './ErrorState';
import { ScreenSkeleton, type SkeletonShape } from './ScreenSkeleton';

type QueryViewProps<Data> = { query: QueryState<Data>; skeleton?: SkeletonShape; children: (data: Data) => ReactNode };

/** Cached data is withheld once the server says that the user's role may not see it. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return hasErrorCode(query.error, 'forbidden') ? undefined : query.currentData;
}

export function QueryPlaceholder({ query, skeleton = 'detail' }: Omit<QueryViewProps<unknown>, 'children'>) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <ScreenSkeleton shape={skeleton} />
  );
}

/** Renders the loading and error states, then `children` alone, for content with its own scrolling or footer. */
export function QueryBoundary<Data>({ children, ...props }: QueryViewProps<Data>) {
  const data = getVisibleData(props.query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <ScrollBody>
      <QueryPlaceholder {...props} />
    </ScrollBody>
  );
}

/** Renders the loading and error states, then `children` in a `ScrollBody` with pull to refresh. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(data) => (
        <ScrollBody onRefresh={query.refetch}>
          <RefreshErrorNotice error={query.error} onRetry={query.refetch} />
          {children(data)}
        </ScrollBody>
      )}
    </QueryBoundary>
  );
}
