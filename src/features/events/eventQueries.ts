import { addDays, getMonthStart } from '@/i18n';

import { type EventStatus, isOpenStatus } from './eventStatus';

export type ListFilter = 'all' | 'upcoming' | EventStatus;
export type DateRange = { dateFrom: string; dateTo: string };

export function getWeekRange(firstDate: string): DateRange {
  return { dateFrom: firstDate, dateTo: addDays(firstDate, 6) };
}

export function getMonthRange(date: string): DateRange {
  return { dateFrom: getMonthStart(date), dateTo: addDays(getMonthStart(date, 1), -1) };
}

/** The month of `date`, extended to hold a week that starts on its last day. */
export function getCalendarRange(date: string): DateRange {
  const { dateFrom, dateTo } = getMonthRange(date);
  return { dateFrom, dateTo: getWeekRange(dateTo).dateTo };
}

export function buildRangeFilters(range: DateRange) {
  return { ...range, isCancelled: false };
}

export function buildListFilters(filter: ListFilter, today: string) {
  if (filter === 'upcoming') {
    return { dateFrom: today, isCancelled: false };
  }
  return filter === 'all' ? { isNewestFirst: true } : { status: filter, isNewestFirst: !isOpenStatus(filter) };
}
