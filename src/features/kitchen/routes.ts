import type { FeatureScreens, ScreenMap } from '@/navigation';

import { CrewEventScreen } from './screens/CrewEventScreen';
import { EventAllergensScreen } from './screens/EventAllergensScreen';
import { KitchenScreen } from './screens/KitchenScreen';
import { PrepTaskScreen } from './screens/PrepTaskScreen';
import { RunSheetScreen } from './screens/RunSheetScreen';

export type KitchenRoutes = {
  PrepPlan: undefined;
  PrepTaskDetail: { taskId: string };
  RunSheet: { eventId: string };
  CrewEvent: { eventId: string };
  EventAllergens: { eventId: string };
};

const staffScreens: ScreenMap = {
  PrepTaskDetail: PrepTaskScreen,
  CrewEvent: CrewEventScreen,
  EventAllergens: EventAllergensScreen,
};

export const kitchenScreens: FeatureScreens = {
  management: { ...staffScreens, RunSheet: RunSheetScreen },
  crew: { ...staffScreens, PrepPlan: KitchenScreen },
};
