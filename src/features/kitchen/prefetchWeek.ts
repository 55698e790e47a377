import { type Account, api, type EventBriefing, prefetchFirstPage } from '@/api';
import { buildEventListPrefetches } from '@/features/events';
import { DIETARY_NOTE_PAGE_SIZE } from '@/features/guests';
import { addDays } from '@/i18n';
import { PREFETCH_OPTIONS, storeDetails } from '@/offline/prefetch';
import type { AppThunk } from '@/state/store';

const { getAllergenMatrix, getEvent, getLibrarySummary, listEventBriefings, listScaledRecipes } = api.endpoints;

function prefetchManagementTabs(briefings: EventBriefing[], today: string): AppThunk<void> {
  return (dispatch) => {
    // The Events tab's queries contain the date, and an offline start may be tomorrow morning.
    const eventListPrefetches = [today, addDays(today, 1)].flatMap<AppThunk<unknown>>(buildEventListPrefetches);
    eventListPrefetches.forEach((prefetch) => dispatch(prefetch));
    briefings.forEach(({ event }) => dispatch(getEvent.initiate({ id: event.id }, PREFETCH_OPTIONS)));
    dispatch(getLibrarySummary.initiate(undefined, PREFETCH_OPTIONS));
    dispatch(prefetchFirstPage('listIngredients', {}));
    dispatch(prefetchFirstPage('listRecipes', {}));
    dispatch(prefetchFirstPage('listPackages', { isArchived: false }));
  };
}

/** A briefing holds only the first dietary notes of a large event. */
function prefetchRemainingNotes({ event: { id }, alerts, noteCount }: EventBriefing): AppThunk<void> {
  return (dispatch) => {
    if (noteCount > alerts.length) {
      dispatch(getAllergenMatrix.initiate({ id }, PREFETCH_OPTIONS));
      dispatch(prefetchFirstPage('listDietaryNotes', { id, pageSize: DIETARY_NOTE_PAGE_SIZE }));
    }
  };
}

/** Stores the coming week's events, run sheets and scaled recipes. Resolves to false if any of them failed to load. */
export function prefetchWeek(role: Account['role'], today: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const accountId = getState().session.account?.id;
    const [briefings, recipes] = await Promise.all([
      dispatch(listEventBriefings.initiate(undefined, PREFETCH_OPTIONS)),
      dispatch(listScaledRecipes.initiate(undefined, PREFETCH_OPTIONS)),
    ]);
    if (!briefings.isSuccess || !recipes.isSuccess || getState().session.account?.id !== accountId) {
      return false;
    }
    dispatch(storeDetails('getEventBriefing', briefings.data, ({ event }) => event.id));
    dispatch(storeDetails('getScaledRecipe', recipes.data, ({ taskId }) => taskId));
    briefings.data.forEach((briefing) => dispatch(prefetchRemainingNotes(briefing)));
    if (role !== 'crew') {
      dispatch(prefetchManagementTabs(briefings.data, today));
    }
    return true;
  };
}
