import { expect, test } from '../support/fixtures.mjs';
import { publishOrderPage, submitDetailsStep, submitOrder, submitPackageStep } from '../support/orderPage.mjs';

async function openDetailsStep(page, caterer) {
  await page.goto(await publishOrderPage(caterer.owner.api));
  await submitPackageStep(page);
  await page.waitForLoadState();
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a client can order and sees the total with tax', async ({ page, caterer }) => {
    await submitOrder(page, await publishOrderPage(caterer.owner.api), `client.${caterer.owner.account.email}`);
    await expect(page.getByRole('main')).toContainText(/Sent and pending approval.*€3,161\.00/s);
  });
});

test('the total follows the headcount', async ({ page, caterer }) => {
  await openDetailsStep(page, caterer);
  await page.getByLabel('Guests').fill('80');
  await expect(page.getByText('€5,057.60')).toBeVisible();
});

test('switching language keeps the answers', async ({ page, caterer }) => {
  await openDetailsStep(page, caterer);
  await page.getByLabel('Who is the event for?').fill('Corrib Architects');
  await page.getByText('Language').click();
  await page.getByRole('link', { name: 'العربية' }).click();
  await expect(page.getByLabel('لمن المناسبة؟')).toHaveValue('Corrib Architects');
});

test('the browser’s back button keeps the answers', async ({ page, caterer }) => {
  await openDetailsStep(page, caterer);
  await submitDetailsStep(page);
  await page.getByLabel('Your name').waitFor();
  await page.goBack();
  await expect(page.getByLabel('Who is the event for?')).toHaveValue('Corrib Architects');
});
