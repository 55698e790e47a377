import type { FeatureScreens } from '@/navigation';

export type SettingsRoutes = {
  Settings: undefined;
  BusinessProfile: undefined;
  TaxSettings: undefined;
  PaymentSettings: undefined;
  ContractTerms: undefined;
};

export const settingsScreens: FeatureScreens = {};
