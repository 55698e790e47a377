import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildIngredient, buildRecipe } from '@dev/fakeApi/routes/library';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RecipeEditorScreen } from './RecipeEditorScreen';

function buildLine(name, overrides = {}) {
  return {
    ingredient: buildIngredient({ name }),
    qty: '1',
    unit: 'kg',
    cost: '2.00',
    incompleteReason: null,
    ...overrides,
  };
}

async function renderEditor(recipe = buildRecipe()) {
  const ingredients = recipe.lines.map((line) => ({ ...line.ingredient }));
  const fakeApi = createFakeApi({ ingredients, recipes: [recipe], recipeCostPreview: recipe });
  await renderScreen(RecipeEditorScreen, { params: { recipeId: recipe.id }, fakeApi });
  await screen.findByLabelText('Yield');
  return fakeApi;
}

async function saveRecipe(fakeApi) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getCalls('PATCH /recipes/:id')[0].body;
}

it('shows the server’s figures for the typed yield', async () => {
  const fakeApi = await renderEditor();
  await waitFor(() => expect(fakeApi.getCalls('POST /recipes/cost-preview')).toHaveLength(1));
  fakeApi.state.recipeCostPreview = buildRecipe({ costPerPortion: '0.25' });
  await userEvent.paste(screen.getByLabelText('Yield'), '4');
  await screen.findByText('€0.25');
  expect(fakeApi.getCalls('POST /recipes/cost-preview').at(-1).body.yieldPortions).toBe(4);
});

it('fixes an unconvertible line by saving the ingredient’s density', async () => {
  const line = buildLine('Mustard', { unit: 'ml', cost: null, incompleteReason: 'unconvertible_unit' });
  const fakeApi = await renderEditor(buildRecipe({ lines: [line], isCostComplete: false }));
  await pressButton('Fix Mustard');
  await userEvent.paste(await screen.findByLabelText('Weight of one ml'), '1.05');
  fakeApi.state.recipeCostPreview = buildRecipe();
  await pressButton('Save');
  await screen.findByText('On target');
  expect(fakeApi.state.ingredients[0].gramsPerMl).toBe('1.05');
});

it('keeps the other quantities when a line is removed', async () => {
  const lines = [buildLine('Flour'), buildLine('Butter', { qty: '3' })];
  const fakeApi = await renderEditor(buildRecipe({ lines }));
  await pressButton('Flour');
  await pressButton('Remove');
  await waitFor(() =>
    expect(screen.queryByLabelText('Quantity of Flour', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
  expect((await saveRecipe(fakeApi)).lines).toEqual([{ ingredientId: lines[1].ingredient.id, qty: '3', unit: 'kg' }]);
});

it('adds an ingredient that is created from the picker', async () => {
  await renderEditor();
  await pressButton('Add ingredient');
  await userEvent.paste(await screen.findByLabelText('Search ingredients'), 'Treacle');
  await pressButton('Create “Treacle”');
  await screen.findByLabelText('Supplier');
  await pressButton('Save');
  expect(await screen.findByLabelText('Quantity of Treacle')).toBeOnTheScreen();
});

it('shows a refused quantity at its line', async () => {
  const fakeApi = await renderEditor();
  fakeApi.failNextCall('PATCH /recipes/:id', buildFieldError('lines[0].qty', 'Enter a number.'));
  await pressButton('Save');
  await screen.findByText('Check the highlighted fields.');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

it('prefills the source link of a new recipe', async () => {
  await renderScreen(RecipeEditorScreen, { params: { sourceUrl: 'https://recipes.example/tart' } });
  expect(await screen.findByLabelText('Source link')).toHaveDisplayValue('https://recipes.example/tart');
});

it('sends only the changed fields', async () => {
  const fakeApi = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Yield'), '4');
  expect(await saveRecipe(fakeApi)).toEqual({ yieldPortions: 4 });
});
