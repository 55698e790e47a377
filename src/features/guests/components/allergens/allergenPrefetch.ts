import { api, prefetchFirstPage } from '@/api';
import { PREFETCH_OPTIONS } from '@/offline/prefetch';
import type { AppThunk } from '@/state/store';

/** The API's maximum, so that the one page cached for offline use holds as many notes as possible. */
export const DIETARY_NOTE_PAGE_SIZE = 200;

export function prefetchAllergens(eventId: string): AppThunk<Promise<{ isSuccess: boolean }>[]> {
  return (dispatch) => [
    dispatch(api.endpoints.getAllergenMatrix.initiate({ id: eventId }, PREFETCH_OPTIONS)),
    dispatch(prefetchFirstPage('listDietaryNotes', { id: eventId, pageSize: DIETARY_NOTE_PAGE_SIZE })),
  ];
}
