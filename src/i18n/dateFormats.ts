import type { TFunction } from 'i18next';

import { countDaysBetween } from './calendarDates';
import { MINUTE_MS } from './instants';
import { toAsciiDigits } from './numberParsing';

const DATE_STYLES = {
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 14 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  weekday: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DateFormatOptions = { localeTag: string; timeZone: string; uses24HourClock: boolean | null; t: TFunction };

/** It has no region, so it never equals the phone's locale, to which iOS applies the user's format settings. */
const PARSING_LOCALE = 'en';

/** Hermes throws for a zone that the system does not list. Some phones list only these zones' former IDs. */
const FORMER_TIME_ZONE_IDS: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter costs far more than using one, so each is built once. */
function getFormatter(localeTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = localeTag + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(localeTag, options);
  formatters.set(key, formatter);
  return formatter;
}

const isInstant = (value: string) => value.includes('T');

/** A value is an ISO instant, shown in `timeZone`, or a `YYYY-MM-DD` date or `HH:mm` time, shown as it is. */
export function createDateFormats({ localeTag, timeZone: timeZoneId, uses24HourClock, t }: DateFormatOptions) {
  const timeZone = FORMER_TIME_ZONE_IDS[timeZoneId] ?? timeZoneId;
  const gregorianTag = `${localeTag}-u-ca-gregory`;
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';

  function toLocalDate(value: string): string {
    if (!isInstant(value)) {
      return value;
    }
    const formatter = getFormatter(PARSING_LOCALE, { year: 'numeric', month: '2-digit', day: '2-digit', timeZone });
    const [month, day, year] = formatter.format(new Date(value)).split('/');
    return `${year}-${month}-${day}`;
  }

  function toLocalTime(value: string): string {
    const formatter = getFormatter(PARSING_LOCALE, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone });
    // Hermes on Android requests hours 1 to 24 for `h23`.
    return isInstant(value) ? formatter.format(new Date(value)).replace(/^24/, '00') : value.slice(0, 5);
  }

  function getToday(): string {
    return toLocalDate(new Date().toISOString());
  }

  function formatDate(value: string, style: DateStyle = 'short'): string {
    return getFormatter(gregorianTag, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(toLocalDate(value)));
  }

  function formatTime(value: string): string {
    // On a 24-hour clock, `2:30` could be read as the afternoon.
    const hour = toAsciiDigits(formatHour('13')).includes('13') ? '2-digit' : 'numeric';
    const formatter = getFormatter(localeTag, { hour, minute: '2-digit', hourCycle, timeZone: 'UTC' });
    return formatter.format(new Date(`1970-01-01T${toLocalTime(value)}:00Z`));
  }

  /** Formats the two-digit hour `19` as `19` or `7 PM`. */
  function formatHour(hour: string): string {
    return getFormatter(localeTag, { hour: 'numeric', hourCycle, timeZone: 'UTC' }).format(
      new Date(`1970-01-01T${hour}:00:00Z`),
    );
  }

  function formatDateTime(instant: string, style: DateStyle = 'short'): string {
    return t('common.dateTime', { date: formatDate(instant, style), time: formatTime(instant) });
  }

  /** Today, Tomorrow, In 2 days, Yesterday or 2 days ago. */
  function formatRelativeDay(value: string): string {
    const dayCount = countDaysBetween(getToday(), toLocalDate(value));
    if (dayCount === 0) {
      return t('common.today');
    }
    if (Math.abs(dayCount) === 1) {
      return dayCount > 0 ? t('common.tomorrow') : t('common.yesterday');
    }
    return dayCount > 0 ? t('common.inDays', { count: dayCount }) : t('common.daysAgo', { count: -dayCount });
  }

  /** Just now, 12 min ago, 2 h ago, Yesterday, or the date. */
  function formatElapsed(instant: string): string {
    const minuteCount = Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS);
    if (minuteCount < 60) {
      return minuteCount < 1 ? t('common.justNow') : t('common.minutesAgo', { minutes: minuteCount });
    }
    const dayCount = countDaysBetween(toLocalDate(instant), getToday());
    if (dayCount === 0) {
      return t('common.hoursAgo', { hours: Math.floor(minuteCount / 60) });
    }
    return dayCount < 7 ? formatRelativeDay(instant) : formatDate(instant, 'medium');
  }

  return {
    toLocalDate,
    toLocalTime,
    getToday,
    formatDate,
    formatTime,
    formatHour,
    formatDateTime,
    formatRelativeDay,
    formatElapsed,
  };
}
