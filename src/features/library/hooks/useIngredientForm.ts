import { type Ingredient, useCreateIngredientMutation, useUpdateIngredientMutation } from '@/api';
import { type ApiForm, useApiForm } from '@/components';

function buildValues(ingredient: Partial<Ingredient>) {
  return {
    name: ingredient.name ?? '',
    supplier: ingredient.supplier ?? '',
    unit: ingredient.unit ?? 'kg',
    isPricedPerPack: Boolean(ingredient.packPrice),
    unitCost: ingredient.unitCost ?? '',
    packSize: ingredient.packSize ?? '',
    packPrice: ingredient.packPrice ?? '',
    gramsPerMl: ingredient.gramsPerMl ?? '',
    gramsPerEach: ingredient.gramsPerEach ?? '',
    allergens: ingredient.allergens ?? [],
    allergensVerified: ingredient.allergensVerified ?? false,
  };
}

type IngredientValues = ReturnType<typeof buildValues>;

export type IngredientForm = ApiForm<IngredientValues>;

function buildRequest({ isPricedPerPack, ...values }: IngredientValues) {
  return {
    ...values,
    unitCost: (!isPricedPerPack && values.unitCost) || null,
    packSize: (isPricedPerPack && values.packSize) || null,
    packPrice: (isPricedPerPack && values.packPrice) || null,
    gramsPerMl: values.gramsPerMl || null,
    gramsPerEach: values.gramsPerEach || null,
  };
}

/** Submitting updates `ingredient`, or creates it if it has no `id`. */
export function useIngredientForm(ingredient: Partial<Ingredient>, onSaved: (ingredient: Ingredient) => void) {
  const [createIngredient] = useCreateIngredientMutation();
  const [updateIngredient] = useUpdateIngredientMutation();
  return useApiForm({
    defaultValues: buildValues(ingredient),
    async onSubmit(values) {
      const body = buildRequest(values);
      const request = ingredient.id
        ? updateIngredient({ id: ingredient.id, patchedIngredientRequest: body })
        : createIngredient({ ingredientRequest: body });
      onSaved(await request.unwrap());
    },
  });
}
