import type { FeatureScreens } from '@/navigation';

import type { EventTab } from './eventTabs';
import { EventDetailScreen } from './screens/EventDetailScreen';

export type EventsRoutes = {
  EventDetail: { eventId: string; tab?: EventTab };
};

export const eventsScreens: FeatureScreens = { management: { EventDetail: EventDetailScreen } };
