import type { FeatureScreens } from '@/navigation';

import { IngredientEditorScreen } from './screens/IngredientEditorScreen';
import { OrderPagePreviewScreen } from './screens/OrderPagePreviewScreen';
import { PackageEditorScreen } from './screens/PackageEditorScreen';
import { RecipeEditorScreen } from './screens/RecipeEditorScreen';

export type LibraryRoutes = {
  IngredientEditor: { ingredientId?: string } | undefined;
  RecipeEditor: { recipeId?: string; sourceUrl?: string } | undefined;
  /** `shouldPublish` opens the editor with its Published switch on. */
  PackageEditor: { packageId?: string; shouldPublish?: boolean } | undefined;
  OrderPagePreview: undefined;
};

export const libraryScreens: FeatureScreens = {
  management: {
    IngredientEditor: IngredientEditorScreen,
    RecipeEditor: RecipeEditorScreen,
    PackageEditor: PackageEditorScreen,
    OrderPagePreview: OrderPagePreviewScreen,
  },
};
