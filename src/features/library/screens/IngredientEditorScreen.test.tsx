import { createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildIngredient } from '@dev/fakeApi/routes/library';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { IngredientEditorScreen } from './IngredientEditorScreen';

async function renderEditor(overrides = {}) {
  const ingredient = buildIngredient(overrides);
  const fakeApi = createFakeApi({ ingredients: [ingredient] });
  await renderScreen(IngredientEditorScreen, { params: { ingredientId: ingredient.id }, fakeApi });
  await screen.findByLabelText('Name');
  return { fakeApi, ingredient };
}

async function saveIngredient() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

it('sends a pack price in place of the unit cost', async () => {
  const { ingredient } = await renderEditor();
  await userEvent.press(screen.getByRole('switch', { name: 'Priced by the pack' }));
  await userEvent.paste(screen.getByLabelText('Pack price'), '7.99');
  await userEvent.paste(screen.getByLabelText('Pack size'), '30');
  await saveIngredient();
  expect(ingredient).toMatchObject({ unitCost: null, packPrice: '7.99', packSize: '30' });
});

it('verifies an ingredient without allergens through "None of these"', async () => {
  const { ingredient } = await renderEditor({ allergens: ['milk'], allergensVerified: false });
  await userEvent.press(screen.getByRole('checkbox', { name: 'None of these' }));
  await saveIngredient();
  expect(ingredient).toMatchObject({ allergens: [], allergensVerified: true });
});

it('drops the verification when an allergen changes', async () => {
  const { ingredient } = await renderEditor({ allergens: ['milk'] });
  await userEvent.press(screen.getByRole('checkbox', { name: 'Milk' }));
  await saveIngredient();
  expect(ingredient).toMatchObject({ allergens: [], allergensVerified: false });
});

it('archives the ingredient from its menu', async () => {
  const { ingredient } = await renderEditor();
  await pressButton('More actions');
  await pressButton(/^Archive/);
  await screen.findByText('Previous screen');
  expect(ingredient.isArchived).toBe(true);
});

it('shows why an ingredient in use cannot be deleted', async () => {
  const { fakeApi } = await renderEditor();
  fakeApi.failNextCall('DELETE /ingredients/:id', new FakeApiError(409, 'in_use', 'Archive it instead.'));
  await pressButton('More actions');
  await pressButton(/^Delete/);
  await screen.findByText('Delete “Flour”?');
  await pressButton('Delete');
  expect(await screen.findByText('Archive it instead.')).toBeOnTheScreen();
});

it('keeps the allergens that another user saved while the form was open', async () => {
  const { ingredient } = await renderEditor();
  ingredient.allergens = ['peanut'];
  await userEvent.paste(screen.getByLabelText('Name'), 'Rye flour');
  await saveIngredient();
  expect(ingredient).toMatchObject({ name: 'Rye flour', allergens: ['peanut'] });
});

it('sends a changed price with its unit and pack', async () => {
  const { fakeApi } = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Price'), '3');
  await saveIngredient();
  const expectedBody = { unit: 'kg', unitCost: '3', packSize: null, packPrice: null };
  expect(fakeApi.getCalls('PATCH /ingredients/:id')[0].body).toEqual(expectedBody);
});
