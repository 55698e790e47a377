import { randomUUID } from 'node:crypto';

import { serverUrl } from './environment.mjs';
import { findLink, waitForEmail } from './inbox.mjs';

const NEW_PASSWORD = 'copper ladle sunrise';

export function createEmailAddress() {
  return `ada-${randomUUID().slice(0, 8)}@fennel.example`;
}

/** Fills the page's form by input name, which works in every language, and submits it. */
export async function submitForm(page, values = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name="${name}"]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

export async function chooseCountry(page, country) {
  await page.goto(`${serverUrl}/signup`);
  await page.getByRole('combobox').selectOption(country);
  await submitForm(page);
}

export async function openEmailedLink(page, email, subjectPattern) {
  await page.goto(findLink(await waitForEmail(email, subjectPattern)));
}

export async function submitPassword(page, password = NEW_PASSWORD) {
  await submitForm(page, { password, repeated_password: password });
}

export async function signIn(app, email) {
  await app.fill('Email', email);
  await app.page.getByLabel('Password', { exact: true }).fill(NEW_PASSWORD);
  await app.press('Continue');
  const { text } = await waitForEmail(email, /sign-in code/);
  await app.page.getByLabel('Six-digit code').fill(/\b\d{6}\b/.exec(text)[0]);
  await app.press('Verify and sign in');
}
