import { type EventSummary, hasErrorCode, type ListEventsApiArg, type QueryState, usePagedQuery } from '@/api';
import { useLocale } from '@/i18n';
import { useAppSelector } from '@/state/hooks';

import { selectUpcomingEvents } from '../eventPrefetch';

/** Offline, a date range that was never loaded is read from the prefetched upcoming events, if they cover it. */
export function useEventList(filters: ListEventsApiArg): QueryState<EventSummary[]> {
  const { toLocalDate } = useLocale();
  const query = usePagedQuery('listEvents', filters);
  const upcoming = useAppSelector(selectUpcomingEvents);
  const { dateFrom, dateTo, search } = filters;
  if (query.currentData || !hasErrorCode(query.error, 'unreachable') || !upcoming || !dateFrom || search) {
    return query;
  }

  const getDate = (event: EventSummary) => toLocalDate(event.serviceAt);
  const coversEnd = !upcoming.nextCursor || upcoming.results.some((event) => getDate(event) > (dateTo ?? dateFrom));
  const events = upcoming.results.filter(
    (event) => getDate(event) >= dateFrom && (!dateTo || getDate(event) <= dateTo),
  );
  return upcoming.dateFrom <= dateFrom && coversEnd ? { ...query, currentData: events } : query;
}
