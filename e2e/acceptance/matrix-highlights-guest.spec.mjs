import { expect, test } from '../support/fixtures.mjs';
import { acceptInvitation, createEventWithMealChoice } from '../support/guests.mjs';

test('the matrix highlights a guest who wrote "no dairy" when a dish has milk', async ({ app, page, caterer }) => {
  const event = await createEventWithMealChoice(caterer.owner.api);
  await page.goto(event.rsvpUrl);
  await acceptInvitation(page, { name: 'Aoife Brennan', meal: 'Short rib', dietary: 'no dairy' });

  await app.open(caterer.owner);
  await app.navigate('EventDetail', { eventId: event.id });
  await app.press(/^Allergens/, 'tab');

  await expect(app.getByRole('img', /^Short rib.*Guests at risk from: Milk/)).toBeVisible();
  await expect(app.getByRole('heading', '1 guest at risk')).toBeVisible();
  await expect(app.getByText('Aoife Brennan')).toBeVisible();
  await expect(app.getByText('In their own meal: Short rib')).toBeVisible();
});
