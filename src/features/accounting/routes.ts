import type { FeatureScreens } from '@/navigation';

export type AccountingRoutes = {
  Accounting: undefined;
};

export const accountingScreens: FeatureScreens = {};
