import {
  chooseCountry,
  createEmailAddress,
  openEmailedLink,
  signIn,
  submitForm,
  submitPassword,
} from '../support/accounts.mjs';
import { getLocalDate } from '../support/bookings.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { waitForEmail } from '../support/inbox.mjs';
import { submitContactStep, submitPackageStep } from '../support/orderPage.mjs';

async function signUp(page, email) {
  await chooseCountry(page, 'Germany');
  await submitForm(page, { name: 'Fennel & Fig', owner_name: 'Ada Roth', email });
  await openEmailedLink(page, email, /Confirm your email/);
  await submitPassword(page);
}

async function addIngredient(app) {
  await app.press('Add an ingredient');
  await app.fill('Name', 'Flour');
  await app.fill('Price', '2.00');
  await app.press('Save');
}

async function writeRecipe(app) {
  await app.press('Write a recipe');
  await app.fill('Name', 'Flatbread');
  await app.press('Add ingredient');
  await app.press(/^Flour/);
  await app.fill('Quantity of Flour', '500');
  await app.press('Save');
}

async function publishPackage(app) {
  await app.press('Publish a package');
  await app.fill('Name', 'Winter Table');
  await app.fill('Price per head', '20');
  await app.press('Add a dish');
  await app.press(/^Flatbread/, 'checkbox');
  await app.press('Done');
  await expect(app.getByRole('button', 'Remove Flatbread')).toBeVisible();
  await app.press('Save');
}

/** The preview's share sheet copies its text to the clipboard. */
async function shareOrderLink(app) {
  const readClipboard = () => app.page.evaluate(() => navigator.clipboard.readText());
  await app.press('Share order link');
  await expect.poll(readClipboard).toContain('/order/fennel');
  return readClipboard();
}

async function submitOrder(page, orderUrl, email) {
  await page.goto(orderUrl);
  await submitPackageStep(page);
  await page.getByLabel('Date').fill(getLocalDate(20));
  await page.getByLabel('Service time').fill('19:00');
  await page.getByLabel('Guests').fill('50');
  await page.getByLabel('Who is the event for?').fill('Corrib Architects');
  await page.getByRole('button', { name: 'Continue' }).click();
  await submitContactStep(page, email);
  await expect(page.getByRole('heading', { name: 'Sent and pending approval' })).toBeVisible();
}

async function approveRequest(app) {
  await app.press(/Corrib Architects/);
  await app.press('Approve');
  await app.press('Approve and open event');
}

async function sendInvoice(app) {
  await app.press('Docs', 'tab');
  await app.press('Create: Invoice');
  await app.press('Send invoice');
  await app.fill(/USt|VAT/, 'DE136695976');
  await app.press('Save and review');
  await expect(app.getByText(/DE136695976 is on this document/)).toBeVisible();
  await app.press('Send invoice');
}

test('a new caterer goes from sign-up to an invoice in the client’s inbox', async ({ app, page, browser }) => {
  test.slow();
  const [ownerEmail, clientEmail] = [createEmailAddress(), createEmailAddress()];
  await signUp(page, ownerEmail);
  await app.open();
  await signIn(app, ownerEmail);
  await addIngredient(app);
  await writeRecipe(app);
  await publishPackage(app);
  const orderUrl = await shareOrderLink(app);

  const clientPage = await browser.newPage();
  await submitOrder(clientPage, orderUrl, clientEmail);
  await clientPage.close();
  // The open app learns of the request by polling.
  await expect(app.getByRole('button', /Corrib Architects/)).toBeVisible({ timeout: 60_000 });
  await approveRequest(app);
  await sendInvoice(app);

  const email = await waitForEmail(clientEmail, /INV-\d{4}-0001/);
  expect(email.text).toMatch(/1[.,]070[.,]00/);
  expect(email.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
});
