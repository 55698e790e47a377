import type { FeatureScreens } from '@/navigation';

export type ImportsRoutes = {
  RecipeImport: undefined;
  PriceListImport: undefined;
};

export const importsScreens: FeatureScreens = {};
