import type { FeatureScreens } from '@/navigation';

export type KitchenRoutes = {
  PrepTaskDetail: { taskId: string };
  RunSheet: { eventId: string };
  CrewEvent: { eventId: string };
};

export const kitchenScreens: FeatureScreens = {};
