import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('a refused screen scrolls to its first error', async ({ app, caterer }) => {
  await app.open(caterer.owner);
  await app.navigate('RecipeEditor');
  await app.fill('Source link', 'not a link');
  await app.getByRole('button', 'Add an image').scrollIntoViewIfNeeded();
  await expect(app.getByRole('textbox', 'Name')).not.toBeInViewport();
  await app.press('Save');
  await expect(app.getByRole('textbox', 'Name')).toBeInViewport();
});

test('a refused sheet scrolls to its first error', async ({ app, caterer }) => {
  await app.open(caterer.owner);
  await app.navigate('Pipeline');
  await app.press('Clients', 'tab');
  await app.press('Add client');
  await app.fill('County or state', 'Galway');
  await expect(app.getByRole('textbox', 'Name')).not.toBeInViewport();
  await app.press('Save');
  await expect(app.getByRole('textbox', 'Name')).toBeInViewport();
});

test('a dish sheet gives way to a new recipe and returns with its input', async ({ app, caterer }) => {
  const event = await createEvent(caterer.owner.api);
  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id, tab: 'menu' });
  await app.press('Add a dish');
  await app.fill('Course', 'Dessert');
  await app.press('Dish');
  await app.press('New recipe');
  await app.fill('Name', 'Lemon tart');
  await app.press('Save');
  await expect(app.getByRole('textbox', 'Course')).toHaveValue('Dessert');
  await app.press('Dish');
  await expect(app.getByRole('button', /^Lemon tart/)).toBeVisible();
});
