import type { FeatureScreens } from '@/navigation';

import { AccountingMappingScreen } from './screens/AccountingMappingScreen';
import { AccountingScreen } from './screens/AccountingScreen';

export type AccountingRoutes = {
  Accounting: undefined;
  AccountingMapping: undefined;
};

export const accountingScreens: FeatureScreens = {
  management: { Accounting: AccountingScreen, AccountingMapping: AccountingMappingScreen },
};
