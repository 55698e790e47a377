import {
  chooseCountry,
  createEmailAddress,
  openEmailedLink,
  submitForm,
  submitPassword,
} from '../support/accounts.mjs';
import { serverUrl } from '../support/environment.mjs';
import { waitForEmail } from '../support/inbox.mjs';
import { saveScreenshot, test } from './capture.mjs';
import { VIEWPORTS } from './steps.mjs';

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, () => {
    test.use({ viewport });

    async function captureSteps(page, stepsByName) {
      for (const [name, runStep] of Object.entries(stepsByName)) {
        await runStep();
        await saveScreenshot(page, `accounts/${name}.${device}`, { fullPage: true });
      }
    }

    test('accounts/sign-up', async ({ page }) => {
      const email = createEmailAddress();
      await captureSteps(page, {
        country: () => page.goto(`${serverUrl}/signup`),
        'details-without-rates': () => chooseCountry(page, 'US'),
        details: () => chooseCountry(page, 'IE'),
        'email-sent': () => submitForm(page, { name: 'Fennel & Fig', owner_name: 'Ada Roth', email }),
        verification: () => openEmailedLink(page, email),
        'weak-password': () => submitPassword(page, 'short'),
        'password-saved': () => submitPassword(page),
        'link-expired': () => openEmailedLink(page, email),
        'password-reset': () => page.goto(`${serverUrl}/password-reset`),
      });
    });

    test('accounts/invitation', async ({ page, emptyCaterer, locale }) => {
      const { api } = emptyCaterer.owner;
      const email = createEmailAddress();
      const member = await api.post('/team-members', {
        role: 'crew',
        name: 'Ada Roth',
        email,
        locale: locale.split('-')[0],
      });
      await captureSteps(page, {
        'invitation-email': async () => page.setContent((await waitForEmail(email)).html),
        invitation: () => openEmailedLink(page, email),
      });
      await api.delete(`/team-members/${member.id}/invitation`);
    });
  });
}
