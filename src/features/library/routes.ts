import type { FeatureScreens } from '@/navigation';

export type LibraryRoutes = {
  IngredientEditor: { ingredientId?: string } | undefined;
  RecipeEditor: { recipeId?: string; sourceUrl?: string } | undefined;
  PackageEditor: { packageId?: string } | undefined;
  OrderPagePreview: undefined;
};

export const libraryScreens: FeatureScreens = {};
