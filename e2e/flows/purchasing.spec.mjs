import { randomUUID } from 'node:crypto';

import { createEvent } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';
import { createIngredient, createPackage, createRecipe } from '../support/library.mjs';

/** Creates a draft event that needs 8 kg of flour, which is sold in packs of 5 kg. */
async function createFlourDemand(api) {
  const flour = await createIngredient(api, { supplier: 'Liffey Provisions', packSize: '5' });
  const recipe = await createRecipe(api, { lines: [{ ingredientId: flour.id, qty: '1600', unit: 'g' }] });
  const { id: packageId } = await createPackage(api, { recipeIds: [recipe.id] });
  return { flour, event: await createEvent(api, { packageId }) };
}

test('a shortfall becomes a sent order, then received stock, and nothing is short', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  const { flour, event } = await createFlourDemand(api);
  await api.post(`/events/${event.id}/confirm`);
  const supplierEmail = `orders-${randomUUID().slice(0, 8)}@liffey.example`;

  await app.open(caterer.owner);
  await app.navigate('Stock');
  await expect(app.getByText('Short 8 kg')).toBeVisible();
  await app.press('Build orders');
  await expect(app.getByText('10 kg × €2.00')).toBeVisible();

  await app.press('Send order');
  await app.fill('Supplier’s email', supplierEmail);
  await app.press('Send');
  const email = await waitForEmail(supplierEmail, /PO-0001/);
  expect(email.attachments.map(({ contentType }) => contentType)).toEqual(['application/pdf']);

  await app.press('Receive');
  await app.fill('Price', '2.20');
  await app.press('Add to stock');
  await app.press('Update prices');
  await expect(app.getByText('10 kg × €2.20')).toBeVisible();
  expect((await api.get(`/ingredients/${flour.id}`)).unitCost).toBe('2.2');

  await app.press('Back');
  await expect(app.getByText('Nothing is short')).toBeVisible();
  await app.press('Stock', 'tab');
  await expect(app.getByRole('button', /^Flour/)).toContainText('10 kg');
});

test('a selected draft event is short at the location chosen for it', async ({ app, caterer }) => {
  const { api } = caterer.owner;
  const { event } = await createFlourDemand(api);
  await api.post('/locations', { name: 'Docklands store' });

  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id, tab: 'overview' });
  await app.press(/^Stock location/);
  await app.press('Docklands store', 'radio');
  await app.press('Save');
  await expect(app.getByRole('button', /^Stock location/)).toContainText('Docklands store');

  await app.navigate('Stock');
  await app.press(/^Location:/);
  await app.press('Docklands store', 'radio');
  await app.press('Choose events');
  await app.press(/^Corrib/, 'checkbox');
  await app.press('Done');
  await expect(app.getByText('Short 8 kg')).toBeVisible();
});
