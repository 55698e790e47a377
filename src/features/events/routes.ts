import type { FeatureScreens } from '@/navigation';

export type EventsRoutes = {
  EventDetail: {
    eventId: string;
    tab?: 'overview' | 'menu' | 'profit' | 'allergens' | 'guests' | 'staff' | 'docs' | 'payments';
  };
};

export const eventsScreens: FeatureScreens = {};
