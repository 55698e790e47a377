import { api, type EventBriefing, type EventSummary, prefetchFirstPage } from '@/api';
import { prefetchDocuments } from '@/features/documents';
import { prefetchAllergens } from '@/features/guests';
import { getMonthStart } from '@/i18n';
import { PREFETCH_OPTIONS, selectEntry, storeEntry } from '@/offline/prefetch';
import type { AppThunk, RootState } from '@/state/store';

import { buildListFilters, buildRangeFilters, getCalendarRange, getWeekRange } from './eventQueries';

const UPCOMING_EVENTS_KEY = 'upcomingEvents';
const TAB_REFRESH_INTERVAL_MS = 60 * 60_000;
const { endpoints } = api;

/** The first page of the events from `dateFrom` on that are not cancelled. */
type UpcomingEvents = { dateFrom: string; nextCursor: string | null; results: EventSummary[] };

export function selectUpcomingEvents(state: RootState): UpcomingEvents | undefined {
  return selectEntry(state, UPCOMING_EVENTS_KEY) as UpcomingEvents | undefined;
}

/** The tab's cache keys contain `today`, so the upcoming events are also stored under a key that outlasts it. */
export function prefetchEventsTab(today: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(endpoints.getUpcomingTotals.initiate(undefined, PREFETCH_OPTIONS));
    for (const month of [today, getMonthStart(today, 1)]) {
      dispatch(endpoints.listCalendarDays.initiate(getCalendarRange(month), PREFETCH_OPTIONS));
    }
    dispatch(prefetchFirstPage('listEvents', buildRangeFilters(getWeekRange(today))));
    const upcoming = await dispatch(prefetchFirstPage('listEvents', buildListFilters('upcoming', today)));
    if (upcoming.isSuccess && getState().session.tokens) {
      dispatch(storeEntry(UPCOMING_EVENTS_KEY, { ...upcoming.data.pages[0], dateFrom: today }));
    }
  };
}

/** Stores an event's Overview, and its other tabs once an hour or when the Overview or the dietary alerts change. */
export function prefetchEvent({ event: { id }, alerts }: EventBriefing): AppThunk {
  return async (dispatch, getState) => {
    const overview = await dispatch(endpoints.getEvent.initiate({ id }, PREFETCH_OPTIONS));
    const versionKey = `eventTabsVersion/${id}`;
    const version = JSON.stringify([Math.floor(Date.now() / TAB_REFRESH_INTERVAL_MS), overview.data, alerts]);
    if (!overview.isSuccess || selectEntry(getState(), versionKey) === version) {
      return;
    }
    const results = await Promise.all([
      ...dispatch(prefetchAllergens(id)),
      dispatch(endpoints.getEventPricing.initiate({ id }, PREFETCH_OPTIONS)),
      dispatch(endpoints.getEventProfit.initiate({ id }, PREFETCH_OPTIONS)),
      dispatch(endpoints.getGuestSummary.initiate({ id }, PREFETCH_OPTIONS)),
      dispatch(prefetchFirstPage('listGuests', { eventId: id })),
      dispatch(endpoints.getEventRoster.initiate({ id }, PREFETCH_OPTIONS)),
      dispatch(prefetchDocuments(id)),
      dispatch(endpoints.getEventBilling.initiate({ id }, PREFETCH_OPTIONS)),
    ]);
    if (results.every(({ isSuccess }) => isSuccess) && getState().session.tokens) {
      dispatch(storeEntry(versionKey, version));
    }
  };
}
