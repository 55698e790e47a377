import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api';
import { useLocale } from '@/i18n';

/** Formats as `07:30 – 14:30`, or as `18:00 – Sun 04:00` for a shift that ends on the next day. */
export function useFormatShiftTimes(): (shift: Pick<Shift, 'start' | 'end'>) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime, toLocalDate } = useLocale();
  return ({ start, end }) => {
    const times = { start: formatTime(start), end: formatTime(end) };
    return toLocalDate(start) === toLocalDate(end)
      ? t('staffing.times', times)
      : t('staffing.overnightTimes', { ...times, weekday: formatDate(end, 'weekday') });
  };
}
