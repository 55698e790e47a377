import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCalendarDaysQuery } from '@/api';
import {
  Button,
  Card,
  IconTile,
  ListCard,
  ListRow,
  QueryList,
  SectionHeader,
  Text,
  useDescribeError,
} from '@/components';
import { getMonthStart, joinDetails, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';

import { buildRangeFilters, type DateRange, getCalendarRange, getMonthRange, getWeekRange } from '../eventQueries';
import { useEventList } from '../hooks/useEventList';
import { CalendarCard } from './CalendarCard';
import { EventRow } from './EventRow';

function NothingBookedCard({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title={t('events.list.nothingBooked')}
        subtitle={t('events.list.enterRequest')}
        leading={<IconTile icon={CalendarPlus} />}
        onPress={() => navigation.navigate('RequestEditor', { initialAnswers: { date } })}
      />
    </ListCard>
  );
}

/** The illustrated error state would not fit below the calendar. */
function LoadErrorCard({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return (
    <Card>
      <Text color="textSecondary">{describeError(error)}</Text>
      <Button variant="secondary" isSmall label={t('common.tryAgain')} onPress={onRetry} />
    </Card>
  );
}

/** The month, above the events of the selected day, of the coming week when that is today, or else of the month. */
export function EventCalendar() {
  const { t } = useTranslation();
  const { formatDate, getToday } = useLocale();
  const today = getToday();
  const [month, setMonth] = useState(today);
  const [pickedDate, setPickedDate] = useState('');
  const selectedDate = pickedDate || (getMonthStart(month) === getMonthStart(today) ? today : '');

  function getPeriod(): { title: string; range: DateRange } {
    if (selectedDate === today) {
      return { title: t('events.list.nextSevenDays'), range: getWeekRange(today) };
    }
    return selectedDate
      ? { title: formatDate(selectedDate, 'long'), range: { dateFrom: selectedDate, dateTo: selectedDate } }
      : { title: formatDate(month, 'monthYear'), range: getMonthRange(month) };
  }

  function changeMonth(monthStart: string): void {
    setMonth(monthStart);
    setPickedDate('');
  }

  const { title, range } = getPeriod();
  const daysQuery = useListCalendarDaysQuery(getCalendarRange(month));
  const eventsQuery = useEventList(buildRangeFilters(range));
  const refetch = () => Promise.all([eventsQuery.refetch(), daysQuery.refetch()]);
  const hasLoadFailed = Boolean(eventsQuery.error) && !eventsQuery.currentData && !eventsQuery.isFetching;
  const days = daysQuery.currentData ?? [];
  const periodDays = days.filter(({ date }) => date >= range.dateFrom && date <= range.dateTo);
  const totals = joinDetails(
    t('common.eventCount', { count: periodDays.reduce((sum, day) => sum + day.eventCount, 0) }),
    t('common.guestCount', { count: periodDays.reduce((sum, day) => sum + day.guestCount, 0) }),
  );
  return (
    <QueryList
      variant="rows"
      query={hasLoadFailed ? { currentData: [], isFetching: false, refetch } : { ...eventsQuery, refetch }}
      emptyState={
        hasLoadFailed ? (
          <LoadErrorCard error={eventsQuery.error} onRetry={refetch} />
        ) : (
          <NothingBookedCard date={pickedDate >= today ? pickedDate : ''} />
        )
      }
      renderItem={(event) => <EventRow event={event} />}
      header={
        <>
          <CalendarCard
            days={days}
            month={month}
            selectedDate={selectedDate}
            onChangeMonth={changeMonth}
            onSelectDate={(date) => setPickedDate(date === pickedDate ? '' : date)}
          />
          <SectionHeader title={title} detail={periodDays.length > 0 ? totals : undefined} />
        </>
      }
    />
  );
}
