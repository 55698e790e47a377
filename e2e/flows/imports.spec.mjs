import { expect, test } from '../support/fixtures.mjs';
import { pasteRecipe, uploadPriceList, uploadRecipePhoto } from '../support/imports.mjs';
import { createIngredient, createRecipe } from '../support/library.mjs';

test('pasted text is reviewed and saved with its new ingredient', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  const flour = await createIngredient(api, { name: 'Rye flour' });
  await app.open(caterer.owner);
  await pasteRecipe(app, [
    'Rye pancakes',
    '1 lb rye flour',
    '1 pint buttermilk',
    'Salt',
    'Whisk it all together and fry in batches.',
  ]);
  await app.press('Remove Salt');
  await app.press('Save');
  await expect(app.getByText('Enter how many portions this makes.')).toBeVisible();
  await expect(app.getByText('Choose a unit.')).toBeVisible();

  await app.fill('Yield', '8');
  await app.fill('Quantity of Buttermilk', '568');
  await app.press('Unit of Buttermilk');
  await app.press('ml', 'radio');
  await expect(app.getByText('Choose a unit.')).toBeHidden();
  await app.press('Save');
  await expect(app.getByText('Edit recipe')).toBeVisible();

  const { results } = await api.get('/recipes?search=pancakes');
  expect(await api.get(`/recipes/${results[0].id}`)).toMatchObject({
    yieldPortions: 8,
    lines: [
      { qty: '453.6', unit: 'g', ingredient: { id: flour.id } },
      {
        qty: '568',
        unit: 'ml',
        ingredient: { name: 'Buttermilk', unitCost: null, allergens: ['milk'], allergensVerified: false },
      },
    ],
  });
});

test('a photo is read after its upload outlives the access token', async ({ app, page, caterer }) => {
  await app.open(caterer.owner);
  const expireToken = (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } });
  await page.route('**/recipes/import-photo', expireToken, { times: 1 });
  await uploadRecipePhoto(app, ['Leek soup', 'Serves 6', '500 g leeks', '2 potatoes']);
  await expect(app.getByRole('textbox', 'Quantity of Leeks')).toHaveValue('500', { timeout: 30_000 });
});

test('a price list is previewed and applied', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  const butter = await createIngredient(api, { name: 'Cultured butter', unitCost: '8' });
  const lines = [{ ingredientId: butter.id, qty: '1', unit: 'kg' }];
  await createRecipe(api, { name: 'Shortbread', yieldPortions: 10, sellPrice: '3', lines });
  await app.open(caterer.owner);
  await uploadPriceList(
    app,
    'January\n\nITEM;PACK SIZE;PRICE\ncultured butter;4 x 250 g;9,60\nDuck eggs;30 pcs;7,99\nTruffle;50 g;ask',
  );
  await expect(app.getByText('Shortbread')).toBeVisible();
  await app.press('Save 2 prices');
  await app.press('Continue');
  await expect(app.getByText('2 prices saved')).toBeVisible();

  expect(await api.get(`/ingredients/${butter.id}`)).toMatchObject({ unitCost: '9.6' });
  expect((await api.get('/ingredients?search=duck')).results).toMatchObject([{ packSize: '30', packPrice: '7.99' }]);
});
