/** Arithmetic on `YYYY-MM-DD` dates, which have no time zone. */

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const parsed = new Date(date);
  return new Date(Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthOffset)).toISOString().slice(0, 10);
}
