import type { FeatureScreens } from '@/navigation';

export type CrmRoutes = {
  Pipeline: undefined;
  ClientDetail: { clientId: string };
};

export const crmScreens: FeatureScreens = {};
