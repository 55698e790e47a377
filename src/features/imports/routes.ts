import type { FeatureScreens } from '@/navigation';

import { PriceListImportScreen } from './screens/PriceListImportScreen';
import { RecipeImportScreen } from './screens/RecipeImportScreen';

export type ImportsRoutes = {
  RecipeImport: undefined;
  PriceListImport: undefined;
};

export const importsScreens: FeatureScreens = {
  management: { RecipeImport: RecipeImportScreen, PriceListImport: PriceListImportScreen },
};
