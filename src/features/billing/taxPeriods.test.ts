import { getTaxPeriod } from './taxPeriods';

it.each([
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['lastQuarter', '2026-10-01', '2026-12-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('computes %s on 31 March 2027', (name, dateFrom, dateTo) => {
  expect(getTaxPeriod(name, '2027-03-31')).toEqual({ dateFrom, dateTo });
});
