import { addDays, getMonthStart } from '@/i18n';

export const TAX_PERIOD_NAMES = ['thisQuarter', 'lastQuarter', 'lastMonth', 'thisYear', 'lastYear'] as const;

export type TaxPeriodName = (typeof TAX_PERIOD_NAMES)[number];
type TaxPeriod = { dateFrom: string; dateTo: string };

const PERIOD_DEFINITIONS = {
  thisQuarter: { monthCount: 3, offset: 0 },
  lastQuarter: { monthCount: 3, offset: -1 },
  lastMonth: { monthCount: 1, offset: -1 },
  thisYear: { monthCount: 12, offset: 0 },
  lastYear: { monthCount: 12, offset: -1 },
};

/** Returns the first and last date of a calendar period relative to `today`. */
export function getTaxPeriod(name: TaxPeriodName, today: string): TaxPeriod {
  const { monthCount, offset } = PERIOD_DEFINITIONS[name];
  const startOffset = offset * monthCount - (new Date(today).getUTCMonth() % monthCount);
  return {
    dateFrom: getMonthStart(today, startOffset),
    dateTo: addDays(getMonthStart(today, startOffset + monthCount), -1),
  };
}

export function findTaxPeriodName({ dateFrom, dateTo }: TaxPeriod, today: string): TaxPeriodName | undefined {
  return TAX_PERIOD_NAMES.find((name) => {
    const period = getTaxPeriod(name, today);
    return period.dateFrom === dateFrom && period.dateTo === dateTo;
  });
}
