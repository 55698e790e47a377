import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useGetEventQuery } from '@/api';
import { Header, Screen, TabStrip } from '@/components';
import { useLatestDocument } from '@/features/documents';
import type { ScreenProps } from '@/navigation';

import { EventHeader, EventHeaderSkeleton } from '../components/EventHeader';
import { EVENT_TABS, type EventTab } from '../eventTabs';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const { eventId, tab = 'overview' } = route.params;
  const { currentData: event, isFetching } = useGetEventQuery({ id: eventId });
  // Loaded with the event, whatever the tab, so that both can be sent wherever the event opens offline.
  useLatestDocument(eventId, 'proposal');
  useLatestDocument(eventId, 'contract');
  const isOverview = tab === 'overview';
  const TabBody = EVENT_TABS[tab];
  const allergyWarning = event?.hasAllergyAlert && { icon: TriangleAlert, description: t('status.flag.allergy') };
  const tabOptions = (Object.keys(EVENT_TABS) as EventTab[]).map((value) => ({
    value,
    label: t(`events.tabs.${value}`),
    ...(value === 'allergens' && allergyWarning),
  }));
  const header = (
    <>
      {event ? (
        <EventHeader event={event} isExpanded={isOverview} />
      ) : (
        <Header title={t('events.event')}>{isFetching && isOverview && <EventHeaderSkeleton />}</Header>
      )}
      <TabStrip options={tabOptions} value={tab} onChange={(nextTab) => navigation.setParams({ tab: nextTab })} />
    </>
  );
  return (
    <Screen header={header}>
      <TabBody key={eventId} eventId={eventId} />
    </Screen>
  );
}
