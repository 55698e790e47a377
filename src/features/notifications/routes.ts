import type { FeatureScreens } from '@/navigation';

export type NotificationsRoutes = {
  Notifications: undefined;
};

export const notificationsScreens: FeatureScreens = {};
