import type { FeatureScreens } from '@/navigation';

import { BusinessProfileScreen } from './screens/BusinessProfileScreen';
import { ContractTermsScreen } from './screens/ContractTermsScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { PaymentSettingsScreen } from './screens/PaymentSettingsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TaxSettingsScreen } from './screens/TaxSettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  BusinessProfile: undefined;
  /** `shouldPropose` fills in the usual settings of the business's country. */
  TaxSettings: { shouldPropose?: boolean } | undefined;
  PaymentSettings: undefined;
  ContractTerms: undefined;
  Devices: undefined;
};

export const settingsScreens: FeatureScreens = {
  management: {
    Settings: SettingsScreen,
    BusinessProfile: BusinessProfileScreen,
    TaxSettings: TaxSettingsScreen,
    PaymentSettings: PaymentSettingsScreen,
    ContractTerms: ContractTermsScreen,
    Devices: DevicesScreen,
  },
  crew: { Devices: DevicesScreen },
  booker: { Devices: DevicesScreen },
};
