import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/api';
import { Header, QueryList, Screen, SearchInput, useSearch } from '@/components';
import { useAccount } from '@/state/hooks';

import { BookingCard } from '../components/BookingCard';
import { useOpenNewRequest } from '../hooks/useOpenNewRequest';

export function BookerEventsScreen() {
  const { t } = useTranslation();
  const { business } = useAccount();
  const openNewRequest = useOpenNewRequest();
  const { search, searchInputProps } = useSearch();
  const bookingsQuery = usePagedQuery('listBookings', { search });
  const hasNoBookings = !search && bookingsQuery.currentData?.length === 0;
  const header = (
    <Header title={t('tabs.Events')} subtitle={business.name}>
      {!hasNoBookings && <SearchInput label={t('booker.search')} {...searchInputProps} />}
    </Header>
  );
  return (
    <Screen header={header}>
      <QueryList
        query={bookingsQuery}
        search={search}
        emptyState={{
          icon: CalendarDays,
          title: t('booker.emptyTitle'),
          message: t('booker.emptyMessage'),
          action: { label: t('tabs.NewRequest'), icon: Plus, onPress: openNewRequest },
        }}
        renderItem={(booking) => <BookingCard booking={booking} />}
      />
    </Screen>
  );
}
