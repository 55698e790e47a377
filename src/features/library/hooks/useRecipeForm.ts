import {
  type CostedLine,
  type Recipe,
  type RecipeCost,
  useCreateRecipeMutation,
  usePreviewRecipeCostQuery,
  useUpdateRecipeMutation,
} from '@/api';
import { type ApiForm, pickChanges, useApiForm, useFormValue } from '@/components';

import { useDebouncedRequest } from './useDebouncedRequest';

export type LineValues = Pick<CostedLine, 'ingredient' | 'qty' | 'unit'>;

function buildValues(recipe: Partial<Recipe>) {
  return {
    name: recipe.name ?? '',
    yieldPortions: recipe.yieldPortions ?? 10,
    sellPrice: recipe.sellPrice && Number(recipe.sellPrice) > 0 ? recipe.sellPrice : '',
    lines: (recipe.lines ?? []).map(({ ingredient, qty, unit }): LineValues => ({ ingredient, qty, unit })),
    station: recipe.station ?? 'hot',
    activeMinutes: recipe.activeMinutes ?? 30,
    leadHours: recipe.leadHours ?? 0,
    overnight: recipe.overnight ?? false,
    method: recipe.method ?? '',
    sourceUrl: recipe.sourceUrl ?? '',
    photo: recipe.photo ?? null,
  };
}

type RecipeValues = ReturnType<typeof buildValues>;
export type RecipeForm = ApiForm<RecipeValues>;

function buildLineRequest({ ingredient, qty, unit }: LineValues) {
  return { ingredientId: ingredient.id, qty, unit };
}

function buildRequest({ photo, lines, sellPrice, ...values }: RecipeValues) {
  return { ...values, sellPrice: sellPrice || '0', photoId: photo?.id ?? null, lines: lines.map(buildLineRequest) };
}

/** Submitting updates `recipe`, or creates it if it has no `id`. */
export function useRecipeForm(recipe: Partial<Recipe>, onSaved: () => void) {
  const [createRecipe] = useCreateRecipeMutation();
  const [updateRecipe] = useUpdateRecipeMutation();
  return useApiForm({
    defaultValues: buildValues(recipe),
    async onSubmit(values, savedValues) {
      const body = buildRequest(values);
      const request = recipe.id
        ? updateRecipe({ id: recipe.id, patchedRecipeInputRequest: pickChanges(body, buildRequest(savedValues)) })
        : createRecipe({ recipeInputRequest: body });
      await request.unwrap();
      onSaved();
    },
  });
}

/** Returns the server's latest figures for the values in `form`. They stay in place while newer ones load or fail. */
export function useRecipeCostPreview(form: RecipeForm): { data?: RecipeCost; error?: unknown } {
  const yieldPortions = useFormValue(form, (values) => values.yieldPortions);
  const sellPrice = useFormValue(form, (values) => values.sellPrice);
  const lines = useFormValue(form, (values) => values.lines);
  const recipeCostInputRequest = useDebouncedRequest({
    yieldPortions,
    sellPrice: sellPrice || '0',
    lines: lines.map((line) => buildLineRequest({ ...line, qty: line.qty || '0' })),
  });
  return usePreviewRecipeCostQuery({ recipeCostInputRequest });
}
