import { type Account, api, type EventBriefing, prefetchFirstPage } from '@/api';
import { prefetchEvent, prefetchEventsTab } from '@/features/events';
import { prefetchAllergens } from '@/features/guests';
import { PREFETCH_OPTIONS, storeDetails } from '@/offline/prefetch';
import type { AppThunk } from '@/state/store';

const { getLibrarySummary, listEventBriefings, listPlannedRecipes, listScaledRecipes } = api.endpoints;

function prefetchLibrary(): AppThunk {
  return async (dispatch, getState) => {
    dispatch(getLibrarySummary.initiate(undefined, PREFETCH_OPTIONS));
    dispatch(prefetchFirstPage('listIngredients', {}));
    dispatch(prefetchFirstPage('listRecipes', {}));
    dispatch(prefetchFirstPage('listPackages', { isArchived: false }));
    const recipes = await dispatch(listPlannedRecipes.initiate(undefined, PREFETCH_OPTIONS));
    if (recipes.isSuccess && getState().session.tokens) {
      dispatch(storeDetails('getRecipe', recipes.data, ({ id }) => id));
    }
  };
}

/** Loads one group at a time, so that the screen in use keeps most of the connection. */
function prefetchManagementTabs(briefings: EventBriefing[], today: string): AppThunk {
  return async (dispatch, getState) => {
    for (const prefetch of [prefetchEventsTab(today), prefetchLibrary(), ...briefings.map(prefetchEvent)]) {
      if (getState().session.tokens) {
        await dispatch(prefetch);
      }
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
    // A briefing holds only the first dietary notes of a large event.
    briefings.data
      .filter(({ alerts, noteCount }) => noteCount > alerts.length)
      .forEach(({ event }) => dispatch(prefetchAllergens(event.id)));
    if (role !== 'crew') {
      dispatch(prefetchManagementTabs(briefings.data, today));
    }
    return true;
  };
}
