import { getLocalDate } from './bookings.mjs';
import { createPackage, createRecipe } from './library.mjs';

/** Publishes "Winter Table" for 40 guests or more, with a choice of two starters. Resolves to the order page's URL. */
export async function publishOrderPage(api) {
  const salmon = await createRecipe(api, { name: 'Cured salmon', allergens: ['fish'] });
  const soup = await createRecipe(api, { name: 'Celeriac soup', lines: [] });
  const bread = await createRecipe(api, { name: 'Soda bread', allergens: ['wheat'] });
  await createPackage(api, {
    minGuests: 40,
    courses: [
      { name: 'Starter', selectionCount: 1, recipeIds: [salmon.id, soup.id] },
      { name: 'Side', recipeIds: [bread.id] },
    ],
  });
  return (await api.get('/order-link')).url;
}

export async function submitPackageStep(page) {
  await page.getByRole('radio', { name: /Winter Table/ }).check();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitDetailsStep(page, { headcount = 50 } = {}) {
  await page.getByLabel('Date').fill(getLocalDate(20));
  await page.getByLabel('Service time').fill('19:00');
  await page.getByLabel('Guests').fill(String(headcount));
  await page.getByRole('radio', { name: /Cured salmon/ }).check();
  await page.getByLabel('Who is the event for?').fill('Corrib Architects');
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function submitContactStep(page, email) {
  await page.getByLabel('Your name').fill('Ciara Vale');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send request' }).click();
}

export async function submitOrder(page, url, email) {
  await page.goto(url);
  await submitPackageStep(page);
  await submitDetailsStep(page);
  await submitContactStep(page, email);
}
