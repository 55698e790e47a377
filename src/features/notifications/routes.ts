import type { FeatureScreens } from '@/navigation';

import { NotificationsScreen } from './screens/NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
};

const screens = { Notifications: NotificationsScreen };

export const notificationsScreens: FeatureScreens = { management: screens, crew: screens, booker: screens };
