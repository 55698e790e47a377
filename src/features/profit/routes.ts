import type { FeatureScreens } from '@/navigation';

import { EventProfitScreen } from './screens/EventProfitScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export type ProfitRoutes = {
  Reports: undefined;
  EventProfit: { eventId: string };
};

export const profitScreens: FeatureScreens = {
  management: { EventProfit: EventProfitScreen, Reports: ReportsScreen },
  // The server refuses crew, so the screen shows "Not available".
  crew: { EventProfit: EventProfitScreen },
};
