import { getLocalDate } from '../support/bookings.mjs';
import { publishOrderPage } from '../support/orderPage.mjs';
import { saveScreenshot, test } from './capture.mjs';
import { VIEWPORTS } from './steps.mjs';

// These steps run in every language, so they find the controls by name instead of by label.
async function fillAnswers(page, answers) {
  for (const [name, value] of Object.entries(answers)) {
    await page.locator(`[name="${name}"]`).fill(value);
  }
}

async function submitStep(page) {
  await Promise.all([page.waitForEvent('load'), page.locator('.sticky-bar button').click()]);
}

async function fillDetails(page, dishNames) {
  await fillAnswers(page, {
    date: getLocalDate(27),
    service_time: '19:00',
    headcount: '80',
    dietary: 'Two guests have a tree nut allergy.\nOne no dairy.',
    end_client: 'Corrib & Vale Architects',
  });
  for (const dishName of dishNames) {
    await page.getByLabel(dishName).check();
  }
}

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, () => {
    // The phone's width depends on the project.
    test.use(device === 'desktop' ? { viewport } : {});
    const savePage = (page, name) => saveScreenshot(page, `order-page/${name}.${device}`, { fullPage: true });

    test('steps', async ({ page, demo }) => {
      await page.goto((await demo.owner.api.get('/order-link')).url);
      await page.locator('.package-menu summary').last().click();
      await savePage(page, 'packages');
      await submitStep(page);
      await fillDetails(page, ['Cured salmon', 'Short rib', 'Pear frangipane']);
      await savePage(page, 'details');
      await fillAnswers(page, { headcount: '12' });
      await submitStep(page);
      await savePage(page, 'errors');
      await fillDetails(page, ['Miso hake']);
      await submitStep(page);
      await savePage(page, 'contact');
    });

    test('no packages and confirmation', async ({ page, caterer }) => {
      await page.goto((await caterer.owner.api.get('/order-link')).url);
      await savePage(page, 'no-packages');
      await page.goto(await publishOrderPage(caterer.owner.api));
      await submitStep(page);
      await fillDetails(page, ['Cured salmon']);
      await submitStep(page);
      await fillAnswers(page, { contact_name: 'Jo Tierney', contact_email: caterer.booker.account.email });
      await submitStep(page);
      await savePage(page, 'confirmation');
    });
  });
}
