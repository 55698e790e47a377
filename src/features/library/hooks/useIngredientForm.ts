import { type Ingredient, useCreateIngredientMutation, useUpdateIngredientMutation } from '@/api';
import { type ApiForm, pickChanges, useApiForm } from '@/components';

/** A price is per `unit`, and a verification applies to the allergens that the user saw. */
const FIELD_GROUPS = [
  ['unit', 'unitCost', 'packSize', 'packPrice'],
  ['allergens', 'allergensVerified'],
] as const;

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
    async onSubmit(values, savedValues) {
      const body = buildRequest(values);
      const changes = pickChanges(body, buildRequest(savedValues), FIELD_GROUPS);
      const request = ingredient.id
        ? updateIngredient({ id: ingredient.id, patchedIngredientRequest: changes })
        : createIngredient({ ingredientRequest: body });
      onSaved(await request.unwrap());
    },
  });
}
