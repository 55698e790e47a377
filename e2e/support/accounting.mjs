import { randomUUID } from 'node:crypto';

/** Presses Connect on the Accounting screen, allows access to new mock books, and returns the browser's page. */
export async function connectProvider(app, provider, organisationName = `Books ${randomUUID().slice(0, 8)}`) {
  const pendingPage = app.page.context().waitForEvent('page');
  await app.press(app.t('accounting.connectNamed', { provider }));
  const consentPage = await pendingPage;
  await consentPage.getByLabel('Organisation name').fill(organisationName);
  await consentPage.getByRole('button', { name: 'Allow access' }).click();
  await consentPage.waitForURL(/\/callback\?/);
  return consentPage;
}
