import type { FeatureScreens } from '@/navigation';

import { RosterScreen } from './screens/RosterScreen';

export type StaffingRoutes = {
  Roster: undefined;
};

export const staffingScreens: FeatureScreens = { management: { Roster: RosterScreen } };
