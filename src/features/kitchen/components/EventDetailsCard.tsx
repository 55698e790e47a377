import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { EventBriefing } from '@/api';
import { IconTile, ListCard, ListRow, StatusBadge } from '@/components';
import { useFormatShiftTimes, useOwnShifts } from '@/features/staffing';
import { joinDetails, useLocale } from '@/i18n';

export function EventDetailsCard({ briefing: { event, locationName } }: { briefing: EventBriefing }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useLocale();
  const formatShiftTimes = useFormatShiftTimes();
  const shifts = useOwnShifts().currentData?.filter((shift) => shift.event.id === event.id);
  return (
    <ListCard>
      <ListRow
        overline={t('common.serviceTime')}
        title={formatDateTime(event.serviceAt)}
        leading={<IconTile icon={Clock} />}
        trailing={<StatusBadge status={`event.${event.status}`} />}
      />
      {shifts?.map((shift) => (
        <ListRow
          key={shift.id}
          overline={joinDetails(t('kitchen.yourShift'), shift.duty)}
          title={t('common.dateTime', { date: formatDate(shift.start), time: formatShiftTimes(shift) })}
          leading={<IconTile icon={CalendarClock} />}
        />
      ))}
      {Boolean(event.venue) && (
        <ListRow overline={t('common.venue')} title={event.venue} leading={<IconTile icon={MapPin} />} />
      )}
      <ListRow overline={t('tabs.Kitchen')} title={locationName} leading={<IconTile icon={ChefHat} />} />
    </ListCard>
  );
}
