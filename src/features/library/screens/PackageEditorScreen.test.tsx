import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildPackage, buildRecipe } from '@dev/fakeApi/routes/library';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { PackageEditorScreen } from './PackageEditorScreen';

const [beef, hake, tart] = ['Beef', 'Hake', 'Tart'].map((name) => buildRecipe({ name }));

async function renderEditor(courseOverrides = {}) {
  const course = { id: 'main', name: 'Main', selectionCount: null, isMealChoice: false, dishes: [beef, hake] };
  const menuPackage = buildPackage({ courses: [{ ...course, ...courseOverrides }] });
  const fakeApi = createFakeApi({ packages: [menuPackage], recipes: [beef, hake, tart] });
  await renderScreen(PackageEditorScreen, { params: { packageId: menuPackage.id }, fakeApi });
  await screen.findByLabelText('Price per head');
  return fakeApi;
}

async function savePackage(fakeApi) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return fakeApi.getCalls('PATCH /packages/:id')[0].body;
}

it('shows the food cost range per head', async () => {
  await renderEditor();
  expect(screen.getByText('€9.90 – €14.80')).toBeOnTheScreen();
});

it('appends the checked dishes to their course', async () => {
  const fakeApi = await renderEditor({ dishes: [beef] });
  await pressButton('Add a dish');
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Hake/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /^Tart/ }));
  await pressButton('Done');
  expect((await savePackage(fakeApi)).courses[0].recipeIds).toEqual([beef.id, hake.id, tart.id]);
});

it('removes an unchecked dish from its course', async () => {
  const fakeApi = await renderEditor();
  await pressButton('Add a dish');
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Beef/ }));
  await pressButton('Done');
  expect((await savePackage(fakeApi)).courses[0].recipeIds).toEqual([hake.id]);
});

it('saves how many dishes the client chooses', async () => {
  const fakeApi = await renderEditor();
  await pressButton('Decrease choices in Main');
  expect((await savePackage(fakeApi)).courses[0].selectionCount).toBe(1);
});

it('serves all when too few dishes remain for a choice', async () => {
  const fakeApi = await renderEditor({ selectionCount: 1 });
  await pressButton('Remove Beef');
  expect((await savePackage(fakeApi)).courses[0]).toMatchObject({ selectionCount: null, recipeIds: [hake.id] });
});

it('moves the meal choice to the course that was marked last', async () => {
  const fakeApi = await renderEditor({ isMealChoice: true });
  await pressButton('Add a course');
  await userEvent.press(await screen.findByRole('radio', { name: 'Dessert' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Meal choice' }));
  await pressButton('Done');
  expect((await savePackage(fakeApi)).courses.map((course) => course.isMealChoice)).toEqual([false, true]);
});

it('shows why the package cannot be published', async () => {
  const fakeApi = await renderEditor({ dishes: [] });
  fakeApi.failNextCall('PATCH /packages/:id', buildFieldError('published', 'Add a dish before publishing.'));
  await pressButton('Save');
  expect(await screen.findByText('Add a dish before publishing.')).toBeOnTheScreen();
});

it('sends only the changed fields', async () => {
  const fakeApi = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Price per head'), '61');
  expect(await savePackage(fakeApi)).toEqual({ pricePerHead: '61' });
});

it('publishes an unedited draft that was opened with shouldPublish', async () => {
  const fakeApi = createFakeApi({ packages: [buildPackage({ id: 'draft', published: false })] });
  await renderScreen(PackageEditorScreen, { params: { packageId: 'draft', shouldPublish: true }, fakeApi });
  expect(await savePackage(fakeApi)).toEqual({ published: true });
});
