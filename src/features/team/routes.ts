import type { FeatureScreens } from '@/navigation';

export type TeamRoutes = {
  Team: undefined;
};

export const teamScreens: FeatureScreens = {};
