import type { FeatureScreens } from '@/navigation';

import { ClientDetailScreen } from './screens/ClientDetailScreen';
import { PipelineScreen } from './screens/PipelineScreen';

export type CrmRoutes = {
  Pipeline: undefined;
  ClientDetail: { clientId: string };
};

export const crmScreens: FeatureScreens = {
  management: { Pipeline: PipelineScreen, ClientDetail: ClientDetailScreen },
};
