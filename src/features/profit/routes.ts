import type { FeatureScreens } from '@/navigation';

export type ProfitRoutes = {
  Reports: undefined;
  EventProfit: { eventId: string };
};

export const profitScreens: FeatureScreens = {};
