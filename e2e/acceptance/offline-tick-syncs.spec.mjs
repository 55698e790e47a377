import { createEvent, getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { selectKitchenDay } from '../support/kitchen.mjs';

test('a tick made offline is pending until it syncs on reconnection', async ({ app, caterer, context }) => {
  const { api } = caterer.owner;
  await createEvent(api, { date: getLocalDate(1) });
  const checkbox = app.getByRole('checkbox', 'Soda bread');
  const taskRow = app.getByRole('button', /^Soda bread/);
  await app.open(caterer.owner);
  await selectKitchenDay(app, 1);
  await expect(checkbox).not.toBeChecked();

  await context.setOffline(true);
  await checkbox.click();
  await expect(taskRow).toContainText('Pending');
  expect((await api.get('/prep-tasks')).results).toMatchObject([{ done: false }]);

  await context.setOffline(false);
  await expect(taskRow).not.toContainText('Pending');
  await expect(checkbox).toBeChecked();
  expect((await api.get('/prep-tasks')).results).toMatchObject([{ done: true }]);
});
