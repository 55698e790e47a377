import { buildFieldError, createFakeApi, FakeApiError } from '@dev/fakeApi';
import { buildRecipeDraft, buildRecipeDraftLine } from '@dev/fakeApi/routes/imports';
import { buildIngredient } from '@dev/fakeApi/routes/library';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { RecipeImportScreen } from './RecipeImportScreen';

const SAVE_ROUTE = 'POST /recipes/import';

async function submitLink(fakeApi) {
  const context = await renderScreen(RecipeImportScreen, { fakeApi });
  await userEvent.paste(screen.getByLabelText('Link to the recipe'), 'recipes.example/scones');
  await pressButton('Continue');
  return context;
}

async function renderReview(lineOverrides, state = {}) {
  const recipeDraft = buildRecipeDraft({ lines: [buildRecipeDraftLine(lineOverrides)] });
  const fakeApi = createFakeApi({ recipeDraft, ...state });
  const { onNavigate } = await submitLink(fakeApi);
  await screen.findByText('Check the recipe');
  return { fakeApi, onNavigate };
}

async function saveAndGetLines(fakeApi) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getCalls(SAVE_ROUTE)[0].body.lines;
}

it('shows the original text of a line', async () => {
  await renderReview();
  expect(screen.getByText(/2 cups buttermilk/)).toBeOnTheScreen();
});

it('saves the recipe only after the review', async () => {
  const { fakeApi } = await renderReview();
  expect(fakeApi.state.recipes).toEqual([]);
  expect(await saveAndGetLines(fakeApi)).toEqual([{ ingredientId: null, name: 'Buttermilk', qty: '480', unit: 'ml' }]);
});

it('opens the saved recipe', async () => {
  const { fakeApi, onNavigate } = await renderReview();
  await saveAndGetLines(fakeApi);
  expect(onNavigate).toHaveBeenCalledWith('RecipeEditor', { recipeId: fakeApi.state.recipes[0].id });
});

it('opens a blank editor with the link when the page has no recipe', async () => {
  const fakeApi = createFakeApi();
  fakeApi.failNextCall('POST /recipes/import-url', new FakeApiError(422, 'no_recipe', 'Couldn’t read a recipe here'));
  const { onNavigate } = await submitLink(fakeApi);
  await screen.findByText('Couldn’t read a recipe here');
  expect(onNavigate).toHaveBeenCalledWith('RecipeEditor', { sourceUrl: 'https://recipes.example/scones' });
});

it('asks before saving a line that is still marked', async () => {
  const { fakeApi } = await renderReview({ reviewReason: 'range' });
  await pressButton('Save');
  await pressButton('Keep editing');
  expect(fakeApi.getCalls(SAVE_ROUTE)).toEqual([]);
});

it('saves a confirmed line without asking', async () => {
  const { fakeApi } = await renderReview({ reviewReason: 'range' });
  await pressButton('Looks right');
  expect(await saveAndGetLines(fakeApi)).toHaveLength(1);
});

it('clears the mark of an unknown unit once a unit is chosen', async () => {
  await renderReview({ unit: null, reviewReason: 'unknown_unit' });
  expect(screen.getByText('1 line to check')).toBeOnTheScreen();
  await pressButton('Unit of Buttermilk');
  await userEvent.press(await screen.findByText('ml'));
  await waitFor(() => expect(screen.queryByText('1 line to check')).toBeNull());
});

it('replaces a new ingredient with one from the price book', async () => {
  const kefir = buildIngredient({ name: 'Kefir' });
  const { fakeApi } = await renderReview({}, { ingredients: [kefir] });
  await pressButton('Buttermilk');
  await pressButton('Choose from your price book');
  await pressButton(/Kefir/);
  await screen.findByText('In your price book');
  expect(await saveAndGetLines(fakeApi)).toMatchObject([{ ingredientId: kefir.id }]);
});

it('shows a refusal at its line', async () => {
  const { fakeApi } = await renderReview({ unit: null, reviewReason: 'unknown_unit' });
  fakeApi.failNextCall(SAVE_ROUTE, buildFieldError('lines[0].unit', 'Choose a unit.'));
  await pressButton('Save');
  await screen.findByText('Check the highlighted fields.');
  expect(screen.getByText('Choose a unit.')).toBeOnTheScreen();
});

it('imports from the gallery when camera access is denied', async () => {
  const { deviceServices } = await renderScreen(RecipeImportScreen);
  deviceServices.pickImage.mockResolvedValueOnce({ status: 'denied' });
  await userEvent.press(screen.getByText('Photo'));
  await pressButton('Take a photo');
  await screen.findByText(/Camera access is off/);
  expect(screen.getByRole('button', { name: 'Enter it by hand' })).toBeEnabled();
  await pressButton('Choose from gallery');
  expect(await screen.findByText('Check the recipe')).toBeOnTheScreen();
});

it('retries a failed upload with the same photo', async () => {
  const fakeApi = createFakeApi();
  fakeApi.failNextCall('POST /recipes/import-photo', 'timeout');
  const { deviceServices } = await renderScreen(RecipeImportScreen, { fakeApi });
  await userEvent.press(screen.getByText('Photo'));
  await pressButton('Take a photo');
  await pressButton('Try again');
  await screen.findByText('Check the recipe');
  expect(deviceServices.pickImage).toHaveBeenCalledTimes(1);
});
