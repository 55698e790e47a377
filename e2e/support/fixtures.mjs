import { expect, test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage.mjs';
import { createSessions } from './sessions.mjs';

export { expect };

export const test = baseTest.extend({
  /** The app's preview. An uncaught error in it fails the test. */
  app: async ({ page, locale }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(new AppPage(page, locale));
    expect(pageErrors).toEqual([]);
  },

  /** The sessions of a new Irish business (EUR, 9% and 23% VAT) with an empty library. */
  caterer: async ({}, use) => use(await createSessions()),
});
