import type { FeatureScreens } from '@/navigation';

export type StaffingRoutes = {
  Roster: undefined;
};

export const staffingScreens: FeatureScreens = {};
