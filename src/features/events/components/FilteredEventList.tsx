import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, QueryList, SearchInput, useSearch } from '@/components';
import { useLocale } from '@/i18n';

import { buildListFilters, type ListFilter } from '../eventQueries';
import { PROGRESS_STATUSES } from '../eventStatus';
import { useEventList } from '../hooks/useEventList';
import { EventRow } from './EventRow';

const STATUSES = [...PROGRESS_STATUSES, 'cancelled' as const];

/** A search starts with every event, and browsing with the upcoming ones. */
export function FilteredEventList({ isSearching }: { isSearching: boolean }) {
  const { t } = useTranslation();
  const { getToday } = useLocale();
  const { search, searchInputProps } = useSearch();
  const [filter, setFilter] = useState<ListFilter>(isSearching ? 'all' : 'upcoming');
  const filterOptions = [
    { value: 'upcoming' as const, label: t('events.list.upcoming') },
    { value: 'all' as const, label: t('common.all') },
    ...STATUSES.map((status) => ({ value: status, label: t(`status.event.${status}`) })),
  ];
  return (
    <QueryList
      variant="rows"
      query={useEventList({ ...buildListFilters(filter, getToday()), search })}
      search={search}
      renderItem={(event) => <EventRow event={event} />}
      emptyState={{
        icon: CalendarDays,
        title: t('events.list.noneInFilter'),
        action: { label: t('events.list.showAll'), variant: 'secondary', onPress: () => setFilter('all') },
      }}
      header={
        <>
          <SearchInput label={t('events.list.searchLabel')} autoFocus={isSearching} {...searchInputProps} />
          <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
    />
  );
}
