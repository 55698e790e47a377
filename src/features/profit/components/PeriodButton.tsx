import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SelectSheet } from '@/components';
import { useLocale } from '@/i18n';

import { listPeriods, type ReportPeriod } from '../reportPeriods';

export function PeriodButton({ period, onChange }: { period: ReportPeriod; onChange: (period: ReportPeriod) => void }) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const formatPeriod = (value: ReportPeriod) =>
    typeof value === 'number' ? formatDate(`${value}-01-01`, 'year') : t(`profit.reports.periods.${value}`);
  return (
    <>
      <Button variant="headerSubtle" icon={CalendarDays} label={formatPeriod(period)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={t('profit.reports.period')}
          options={listPeriods(getToday()).map((value) => ({ value, label: formatPeriod(value) }))}
          value={period}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
