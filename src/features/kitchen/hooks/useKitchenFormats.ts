import { useTranslation } from 'react-i18next';

import type { KitchenDish } from '@/api';
import { useFormatMealChoices } from '@/components';
import { useLocale } from '@/i18n';

export function useKitchenFormats() {
  const { t } = useTranslation();
  const { formatDate, formatTime, toLocalDate } = useLocale();
  const formatMealChoices = useFormatMealChoices();
  return {
    /** Formats as `09:00` on `date`, and as `Wed 09:00` on any other day. */
    formatTimeOnDay: (instant: string, date: string): string =>
      toLocalDate(instant) === date
        ? formatTime(instant)
        : t('kitchen.weekdayTime', { weekday: formatDate(instant, 'weekday'), time: formatTime(instant) }),
    /** Formats as `12 chosen + 64 undecided`, or as an empty string when nobody is undecided. */
    formatMealChoices: (dish: KitchenDish): string => (dish.undecidedCount > 0 ? formatMealChoices(dish) : ''),
  };
}
