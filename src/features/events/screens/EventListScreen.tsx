import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUpcomingTotalsQuery } from '@/api';
import { Header, IconButton, Screen, ScrollBody } from '@/components';
import { joinDetails, useLocale } from '@/i18n';

import { EventCalendar } from '../components/EventCalendar';
import { FilteredEventList } from '../components/FilteredEventList';
import { FirstEventGuide } from '../components/FirstEventGuide';

export function EventListScreen() {
  const { t } = useTranslation();
  const { formatWholeMoney } = useLocale();
  const [mode, setMode] = useState<'calendar' | 'list' | 'search'>('calendar');
  const { currentData: totals, refetch } = useGetUpcomingTotalsQuery();
  const summary =
    totals &&
    joinDetails(t('events.list.upcomingCount', { count: totals.eventCount }), formatWholeMoney(totals.revenue));

  if (totals?.hasAnyEvent === false) {
    return (
      <Screen header={<Header title={t('tabs.Events')} />}>
        <ScrollBody onRefresh={refetch}>
          <FirstEventGuide />
        </ScrollBody>
      </Screen>
    );
  }
  const actions =
    mode === 'calendar' ? (
      <>
        <IconButton icon={Search} variant="headerSubtle" label={t('common.search')} onPress={() => setMode('search')} />
        <IconButton
          icon={List}
          variant="headerSubtle"
          label={t('events.list.showList')}
          onPress={() => setMode('list')}
        />
      </>
    ) : (
      <IconButton
        icon={CalendarDays}
        variant="headerSubtle"
        label={t('events.list.showCalendar')}
        onPress={() => setMode('calendar')}
      />
    );
  return (
    <Screen header={<Header title={t('tabs.Events')} subtitle={summary} actions={actions} />}>
      {mode === 'calendar' ? <EventCalendar /> : <FilteredEventList isSearching={mode === 'search'} />}
    </Screen>
  );
}
