import { getMonthStart } from '@/i18n';

const YEAR_OPTION_COUNT = 8;

/** The twelve months that end or start with the current one, or a calendar year. */
export type ReportPeriod = 'last' | 'next' | number;

export function getPeriodStart(period: ReportPeriod, today: string): string {
  return typeof period === 'number' ? `${period}-01-01` : getMonthStart(today, period === 'last' ? -11 : 0);
}

export function listPeriods(today: string): ReportPeriod[] {
  const nextYear = new Date(today).getUTCFullYear() + 1;
  return ['last', 'next', ...Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => nextYear - index)];
}
