import { createEvent } from './bookings.mjs';
import { createIngredient, createPackage, createRecipe } from './library.mjs';

async function createMeal(api, { name, unitCost, allergens }) {
  const ingredient = await createIngredient(api, { name, unitCost, allergens });
  return createRecipe(api, { name, yieldPortions: 10, lines: [{ ingredientId: ingredient.id, qty: '1', unit: 'kg' }] });
}

/** Resolves to an event for 50 with its `rsvpUrl`. Guests choose Short rib (4.00, milk) or Miso hake (2.50, fish). */
export async function createEventWithMealChoice(api) {
  const meals = [
    await createMeal(api, { name: 'Short rib', unitCost: '40.00', allergens: ['milk'] }),
    await createMeal(api, { name: 'Miso hake', unitCost: '25.00', allergens: ['fish'] }),
  ];
  const courses = [{ name: 'Main', isMealChoice: true, recipeIds: meals.map(({ id }) => id) }];
  const event = await createEvent(api, { packageId: (await createPackage(api, { courses })).id, headcount: 50 });
  return { ...event, rsvpUrl: (await api.get(`/events/${event.id}/rsvp-link`)).url };
}

/** Accepts on the RSVP form that `page` shows. A personal link's form has no `name`. */
export async function acceptInvitation(page, { name, meal, dietary = '' }) {
  if (name) {
    await page.getByLabel('Full name').fill(name);
  }
  await page.getByLabel('Yes, I’ll be there').check();
  await page.getByLabel(meal).check();
  await page.getByLabel('Allergies and dietary needs').fill(dietary);
  await page.getByRole('button', { name: 'Send my answer' }).click();
  await page.getByRole('button', { name: 'Send my answer' }).waitFor({ state: 'hidden' });
}
