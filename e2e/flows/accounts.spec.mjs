import {
  chooseCountry,
  createEmailAddress,
  openEmailedLink,
  signIn,
  submitForm,
  submitPassword,
} from '../support/accounts.mjs';
import { serverUrl } from '../support/environment.mjs';
import { expect, test } from '../support/fixtures.mjs';

test('a caterer signs up without JavaScript, verifies the email and signs in', async ({ app, browser }) => {
  const email = createEmailAddress();
  const page = await browser.newPage({ javaScriptEnabled: false });
  await chooseCountry(page, 'Germany');
  await expect(page.getByLabel('Catering rate (%)')).toHaveValue('7');
  await submitForm(page, { name: 'Fennel & Fig', owner_name: 'Ada Roth', email });
  await openEmailedLink(page, email, /Confirm your email/);
  await submitPassword(page);
  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute('href', 'tureen://');
  await page.close();

  await app.open();
  await signIn(app, email);
  await app.press('More', 'tab');
  await app.press('Settings');
  await expect(app.getByRole('button', /Tax and currency/)).toContainText('7% · EUR');
});

test('a password reset signs the app out, and the new password signs it in', async ({ app, browser, caterer }) => {
  const { email } = caterer.crew.account;
  await app.open(caterer.crew);
  const page = await browser.newPage();
  await page.goto(`${serverUrl}/password-reset`);
  await submitForm(page, { email });
  await openEmailedLink(page, email, /Reset your password/);
  await submitPassword(page);
  await page.close();

  await app.page.reload();
  await signIn(app, email);
  await expect(app.getByRole('tab', 'Shifts')).toBeVisible();
});

test('an invited crew member accepts the invitation and gets the crew tabs', async ({ app, page, caterer }) => {
  const email = createEmailAddress();
  await app.open(caterer.owner);
  await app.press('More', 'tab');
  await app.press(/^Team/);
  await app.press('Invite staff');
  await app.fill('Full name', 'Ada Roth');
  await app.fill('Email', email);
  await app.fill('Hourly rate', '18.50');
  await app.press('Send invitation');
  await expect(app.getByRole('button', /Ada Roth/)).toContainText(/Invited.*€18\.50/);
  await app.navigate('Settings');
  await app.press('Sign out');
  await expect(app.getByRole('heading', 'Sign in')).toBeVisible();

  await openEmailedLink(page, email, /Join Harbour Kitchen/);
  await submitPassword(page);
  await app.open();
  await signIn(app, email);
  await expect(app.getByRole('tab', 'Shifts')).toBeVisible();
});

test('an unusual tax number is saved with a warning', async ({ app, caterer }) => {
  await app.open(caterer.manager);
  await app.navigate('TaxSettings');
  await app.fill('Tax number', '100-234-567 AB');
  await app.press('Save');
  await expect(app.getByText(/its format is unusual/)).toBeVisible();
  expect((await caterer.owner.api.get('/business')).taxRegNo).toBe('100-234-567 AB');
});

test('the owner exports the business’s data', async ({ app, page, caterer }) => {
  await app.open(caterer.owner);
  await app.navigate('Settings');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(/Export all data/)]);
  const content = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(content.includes('data/accounts.business.json')).toBe(true);
});
