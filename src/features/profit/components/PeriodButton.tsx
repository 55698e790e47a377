import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SelectSheet } from '@/components';
import { getMonthStart, useLocale } from '@/i18n';

const YEAR_OPTION_COUNT = 8;

/** The twelve months that end or start with the current one, or a calendar year. */
export type Period = 'last' | 'next' | number;

export function getPeriodStart(period: Period, today: string): string {
  return typeof period === 'number' ? `${period}-01-01` : getMonthStart(today, period === 'last' ? -11 : 0);
}

export function PeriodButton({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const nextYear = new Date(getToday()).getUTCFullYear() + 1;
  const periods: Period[] = [
    'last',
    'next',
    ...Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => nextYear - index),
  ];
  const formatPeriod = (value: Period) =>
    typeof value === 'number' ? formatDate(`${value}-01-01`, 'year') : t(`profit.reports.periods.${value}`);
  return (
    <>
      <Button variant="headerSubtle" icon={CalendarDays} label={formatPeriod(period)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={t('profit.reports.period')}
          options={periods.map((value) => ({ value, label: formatPeriod(value) }))}
          value={period}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
