import { type Account, api, type EventBriefing, prefetchFirstPage } from '@/api';
import { prefetchEvent, prefetchEventsTab } from '@/features/events';
import { prefetchAllergens } from '@/features/guests';
import { PREFETCH_OPTIONS, prefetchDetails, selectEntry, storeEntry } from '@/offline/prefetch';
import type { AppThunk } from '@/state/store';

const RECIPES_VERSION_KEY = 'costedRecipesVersion';
const RECIPES_REFRESH_INTERVAL_MS = 60 * 60_000;

/** Stores the Library's lists, and the costed recipes once an hour or when the menus of `briefings` change. */
function prefetchLibrary(briefings: EventBriefing[]): AppThunk {
  return async (dispatch, getState) => {
    dispatch(api.endpoints.getLibrarySummary.initiate(undefined, PREFETCH_OPTIONS));
    dispatch(prefetchFirstPage('listIngredients', {}));
    dispatch(prefetchFirstPage('listRecipes', {}));
    dispatch(prefetchFirstPage('listPackages', { isArchived: false }));
    const dishes = briefings.flatMap((briefing) => briefing.dishes).map((dish) => [dish.recipeId, dish.allergens]);
    const version = [Math.floor(Date.now() / RECIPES_REFRESH_INTERVAL_MS), ...dishes].join();
    if (selectEntry(getState(), RECIPES_VERSION_KEY) === version) {
      return;
    }
    if (await dispatch(prefetchDetails('listPlannedRecipes', 'getRecipe', ({ id }) => id))) {
      dispatch(storeEntry(RECIPES_VERSION_KEY, version));
    }
  };
}

/** Loads one group at a time, so that the screen in use keeps most of the connection. */
function prefetchManagementTabs(briefings: EventBriefing[], today: string): AppThunk {
  return async (dispatch, getState) => {
    for (const prefetch of [prefetchEventsTab(today), prefetchLibrary(briefings), ...briefings.map(prefetchEvent)]) {
      if (getState().session.tokens) {
        await dispatch(prefetch);
      }
    }
  };
}

/** Stores the coming week's events, run sheets and scaled recipes. Resolves to false if any of them failed to load. */
export function prefetchWeek(role: Account['role'], today: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    if (role === 'crew') {
      // Reloads the list on Today. Its page requests are shared with the identical ones below.
      dispatch(prefetchFirstPage('listEventBriefings', {}));
    }
    const [briefings, recipes] = await Promise.all([
      dispatch(prefetchDetails('listEventBriefings', 'getEventBriefing', ({ event }) => event.id)),
      dispatch(prefetchDetails('listScaledRecipes', 'getScaledRecipe', ({ taskId }) => taskId)),
    ]);
    if (!briefings || !recipes) {
      return false;
    }
    // A briefing holds only the first dietary notes of a large event.
    briefings
      .filter(({ alerts, noteCount }) => noteCount > alerts.length)
      .forEach(({ event }) => dispatch(prefetchAllergens(event.id)));
    if (role !== 'crew') {
      dispatch(prefetchManagementTabs(briefings, today));
    }
    return true;
  };
}
