import { createRequest } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function getTabOffset(app, name) {
  return (await app.getByRole('tab', name).boundingBox()).x;
}

test('choosing Arabic mirrors the layout and localizes numbers and dates', async ({ app, caterer }) => {
  const request = await createRequest(caterer.owner.api, { headcount: 50 });
  await app.open(caterer.owner);
  expect(await getTabOffset(app, /Requests/)).toBeLessThan(await getTabOffset(app, 'More'));

  await app.press('More', 'tab');
  await app.press('Settings');
  await app.press(/^Language/);
  await app.press('العربية', 'radio');
  await app.press('Restart');

  expect(await getTabOffset(app, /الطلبات/)).toBeGreaterThan(await getTabOffset(app, /المزيد/));
  await app.navigate('RequestDetail', { requestId: request.id });
  const dateOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' };
  const expectedDate = new Date(request.date).toLocaleDateString('ar-EG', dateOptions);
  await expect(app.getByText(expectedDate).first()).toBeVisible();
  await expect(app.getByText(/٥٠/).first()).toBeVisible();
  await expect(app.getByText(/[٠-٩]٬[٠-٩]{3}.*€/).first()).toBeVisible();
});
