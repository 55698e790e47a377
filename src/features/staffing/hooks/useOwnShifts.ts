import { type QueryState, type Shift, usePagedQuery } from '@/api';
import { useAccount } from '@/state/hooks';

/** The signed-in user's shifts from today on, by start time. */
export function useOwnShifts(): QueryState<Shift[]> {
  return usePagedQuery('listShifts', { userId: useAccount().id });
}
