import type { FeatureScreens } from '@/navigation';

import { TeamScreen } from './screens/TeamScreen';

export type TeamRoutes = {
  Team: undefined;
};

export const teamScreens: FeatureScreens = { management: { Team: TeamScreen } };
