import { createEvent, getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { selectKitchenDay } from '../support/kitchen.mjs';
import { createPackage, createRecipe } from '../support/library.mjs';

test('Kitchen flags an overnight dish with a 16-hour lead on the day before a noon service', async ({
  app,
  caterer,
}) => {
  const { api } = caterer.owner;
  const recipe = await createRecipe(api, { name: 'Cured salmon', overnight: true, leadHours: 16, activeMinutes: 60 });
  const { id: packageId } = await createPackage(api, { recipeIds: [recipe.id] });
  await createEvent(api, { packageId, date: getLocalDate(3), serviceTime: '12:00' });
  const taskRow = app.getByRole('button', /^Cured salmon/);

  await app.open(caterer.owner);
  await selectKitchenDay(app, 2);
  await expect(taskRow).toContainText('Overnight');

  await selectKitchenDay(app, 3);
  await expect(app.getByText('Nothing to prep')).toBeVisible();
});
