import { createFakeApi } from '@dev/fakeApi';
import { buildIngredient, buildPackage, buildRecipe } from '@dev/fakeApi/routes/library';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { LibraryScreen } from './LibraryScreen';

const renderSection = (section, state = {}) =>
  renderScreen(LibraryScreen, { params: { section }, fakeApi: createFakeApi(state) });

it('counts published and draft packages in the header', async () => {
  await renderSection('packages', { packages: [buildPackage(), buildPackage({ published: false })] });
  expect(await screen.findByText('1 published · 1 draft')).toBeOnTheScreen();
});

it.each([
  ['Share', 'shareText'],
  ['Copy', 'copyText'],
])('passes the order link to the device on %s', async (label, serviceName) => {
  const { deviceServices, fakeApi } = await renderSection('packages', { packages: [buildPackage()] });
  await pressButton(label);
  expect(deviceServices[serviceName]).toHaveBeenCalledWith(fakeApi.state.orderLink.url);
});

it('warns when the order link has no published package', async () => {
  await renderSection('packages', { packages: [buildPackage({ published: false })] });
  expect(await screen.findByText(/Publish a package so that/)).toBeOnTheScreen();
});

it('shows no cost for a recipe whose cost is incomplete', async () => {
  await renderSection('recipes', { recipes: [buildRecipe({ isCostComplete: false })] });
  await screen.findByText('Cost incomplete');
  expect(screen.queryByText('€0.10')).toBeNull();
});

it('lists archived ingredients through the filter', async () => {
  await renderSection('ingredients', { ingredients: [buildIngredient({ name: 'Lard', isArchived: true })] });
  await pressButton('Filters');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Archived' }));
  await pressButton('Done');
  expect(await screen.findByText('Lard')).toBeOnTheScreen();
});

it('opens the price list import', async () => {
  const { onNavigate } = await renderSection('ingredients', { ingredients: [buildIngredient()] });
  await pressButton('Import a price list');
  expect(onNavigate).toHaveBeenCalledWith('PriceListImport', undefined);
});

it('loads the list again after a failure', async () => {
  const fakeApi = createFakeApi({ recipes: [buildRecipe()] });
  fakeApi.failNextCall('GET /recipes', 500);
  await renderScreen(LibraryScreen, { params: { section: 'recipes' }, fakeApi });
  await pressButton('Try again');
  expect(await screen.findByText('Soda bread')).toBeOnTheScreen();
});
