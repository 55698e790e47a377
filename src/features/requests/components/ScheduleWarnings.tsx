import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import type { SameDayEvent } from '@/api';
import { Notice } from '@/components';
import { useLocale } from '@/i18n';

export function ScheduleWarnings({ serviceAt, sameDayEvents }: { serviceAt: string; sameDayEvents: SameDayEvent[] }) {
  const { t } = useTranslation();
  const { formatList, getToday, toLocalDate } = useLocale();
  const events = formatList(sameDayEvents.map((event) => event.title));
  return (
    <>
      {toLocalDate(serviceAt) < getToday() && (
        <Notice tone="warning" icon={CalendarClock} message={t('requests.warning.datePassed')} />
      )}
      {sameDayEvents.length > 0 && (
        <Notice tone="warning" icon={CalendarClock} message={t('requests.warning.sameDay', { events })} />
      )}
    </>
  );
}
