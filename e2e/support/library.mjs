export function createIngredient(api, overrides = {}) {
  return api.post('/ingredients', {
    name: 'Flour',
    unit: 'kg',
    unitCost: '2.00',
    allergensVerified: true,
    ...overrides,
  });
}

/** Without `lines`, the recipe costs 0.10 a portion and has one new ingredient that carries `allergens`. */
export async function createRecipe(api, { allergens = [], lines, ...overrides } = {}) {
  return api.post('/recipes', {
    name: 'Soda bread',
    yieldPortions: 10,
    sellPrice: '1.00',
    lines: lines ?? [{ ingredientId: (await createIngredient(api, { allergens })).id, qty: '500', unit: 'g' }],
    ...overrides,
  });
}

/** Without `courses`, the package has one course of `recipeIds`, or of one new recipe. */
export async function createPackage(api, { recipeIds, courses, ...overrides } = {}) {
  return api.post('/packages', {
    name: 'Winter Table',
    pricePerHead: '58.00',
    published: true,
    courses: courses ?? [{ name: 'Main', recipeIds: recipeIds ?? [(await createRecipe(api)).id] }],
    ...overrides,
  });
}
