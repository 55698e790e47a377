import { expect, test } from '../support/fixtures.mjs';

test('a new owner costs a recipe from the price book', async ({ app, caterer }) => {
  await app.open(caterer.owner);
  await app.press('Library', 'tab');
  await app.press('Price book', 'tab');
  await app.press('Add ingredient');
  await app.fill('Name', 'Flour');
  await app.fill('Price', '2.00');
  await app.press('Save');

  await app.press('Recipes', 'tab');
  await app.press('New recipe');
  await app.fill('Name', 'Flatbread');
  await app.fill('Yield', '10');
  await app.fill('Sell price per portion', '1.00');
  await app.press('Add ingredient');
  await app.press(/^Flour/);
  await app.fill('Quantity of Flour', '500');
  await expect(app.getByText('€0.10')).toBeVisible();
  await expect(app.getByText('10%')).toBeVisible();

  await app.press('Save');
  await expect(app.getByRole('button', /^Flatbread/)).toContainText(/10% food cost.*€0\.10/);
});
