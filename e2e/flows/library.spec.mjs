import { expect, test } from '../support/fixtures.mjs';
import { createIngredient, createRecipe } from '../support/library.mjs';

test('fixing an incomplete line completes the cost', async ({ app, caterer: { owner } }) => {
  const cream = await createIngredient(owner.api, { name: 'Cream', unitCost: '3.20' });
  const recipe = await createRecipe(owner.api, { lines: [{ ingredientId: cream.id, qty: '250', unit: 'ml' }] });
  await app.open(owner);
  await app.navigate('RecipeEditor', { recipeId: recipe.id });
  await app.press('Fix Cream');
  await app.fill('Weight of one ml', '1');
  await app.press('Save');
  await expect(app.getByText('€0.80')).toBeVisible();
  await expect(app.getByText('Cost incomplete')).toHaveCount(0);
});

test('a published package appears on the order page', async ({ app, page, caterer: { owner } }) => {
  await createRecipe(owner.api);
  await app.open(owner);
  await app.navigate('PackageEditor');
  await app.fill('Name', 'Harvest Supper');
  await app.fill('Price per head', '20');
  await app.press('Add a dish');
  await app.press(/^Soda bread/, 'checkbox');
  await app.press('Done');
  await expect(app.getByText('0.5%')).toBeVisible();
  await app.press('Published', 'switch');
  await app.press('Save');
  await expect(app.getByText('Saved')).toBeVisible();

  await page.goto((await owner.api.get('/order-link')).url);
  await expect(page.getByText('Harvest Supper').first()).toBeVisible();
});

for (const [locale, typedPrice, expectedUnitCost] of [
  ['en-DE', '2,50', '2.5'],
  ['en-DE', '1.250,75', '1250.75'],
  ['ar-EG', '٢٫٥٠', '2.5'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`a price typed as ${typedPrice} is unchanged by a second save`, async ({ app, caterer: { owner } }) => {
      const { id } = await createIngredient(owner.api);
      await app.open(owner);

      async function saveAndReadUnitCost() {
        await app.press(app.t('common.save'));
        await expect(app.getByRole('button', app.t('common.save'))).toHaveCount(0);
        return (await owner.api.get(`/ingredients/${id}`)).unitCost;
      }

      await app.navigate('IngredientEditor', { ingredientId: id });
      await app.fill(app.t('library.price'), typedPrice);
      expect(await saveAndReadUnitCost()).toBe(expectedUnitCost);
      await app.navigate('IngredientEditor', { ingredientId: id });
      expect(await saveAndReadUnitCost()).toBe(expectedUnitCost);
    });
  });
}
