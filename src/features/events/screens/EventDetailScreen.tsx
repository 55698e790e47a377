import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useGetEventQuery } from '@/api';
import { Screen, TabStrip } from '@/components';
import type { ScreenProps } from '@/navigation';

import { EventHeader } from '../components/EventHeader';
import { EVENT_TABS, type EventTab } from '../eventTabs';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const { eventId, tab = 'overview' } = route.params;
  const event = useGetEventQuery({ id: eventId }).currentData;
  const TabBody = EVENT_TABS[tab];
  const allergyWarning = event?.hasAllergyAlert && { icon: TriangleAlert, description: t('status.flag.allergy') };
  const tabOptions = (Object.keys(EVENT_TABS) as EventTab[]).map((value) => ({
    value,
    label: t(`events.tabs.${value}`),
    ...(value === 'allergens' && allergyWarning),
  }));
  const header = (
    <>
      <EventHeader event={event} isExpanded={tab === 'overview'} />
      <TabStrip options={tabOptions} value={tab} onChange={(nextTab) => navigation.setParams({ tab: nextTab })} />
    </>
  );
  return <Screen header={header}>{TabBody && <TabBody key={eventId} eventId={eventId} />}</Screen>;
}
