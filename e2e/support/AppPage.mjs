import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { previewUrl } from './environment.mjs';

/** The app isolates a Latin value inside an Arabic sentence. */
const isolateLatinText = (text) => (/[a-z]/i.test(text) ? `\u2068${text}\u2069` : text);

function createTranslator(locale) {
  const translation = JSON.parse(readFileSync(`src/i18n/locales/${locale.replace(/-[A-Z]{2}$/, '')}.json`));
  const i18n = createInstance({
    lng: locale,
    resources: { [locale]: { translation } },
    interpolation: { escapeValue: locale.startsWith('ar'), escape: isolateLatinText },
    initAsync: false,
  });
  i18n.init();
  return i18n.t;
}

/** The app's browser preview in one Playwright page. */
export class AppPage {
  constructor(page, locale) {
    this.page = page;
    /** Translates a catalogue key to the page's language. */
    this.t = createTranslator(locale);
  }

  /** Opens the app, signed in as `session` if one is given. */
  async open(session) {
    if (session) {
      await this.page.addInitScript(({ account, tokens }) => {
        if (location.pathname === '/preview.html' && localStorage.getItem('persist:session') === null) {
          localStorage.setItem('tokens', JSON.stringify(tokens));
          localStorage.setItem('persist:session', JSON.stringify({ account: JSON.stringify(account) }));
        }
      }, session);
    }
    await this.page.goto(previewUrl);
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
  }

  async navigate(routeName, params) {
    await this.page.evaluate((route) => window.navigationRef.navigate(...route), [routeName, params]);
  }

  /** Screens below the top one stay in the document, so these locators match visible elements only. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
  }

  getByText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Presses the last match, which is the one in the topmost sheet. */
  async press(name, role = 'button') {
    await this.getByRole(role, name).last().click();
  }

  async fill(label, text) {
    await this.getByRole('textbox', label).last().fill(text);
  }

  async waitUntilLoaded() {
    await expect(this.page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  }
}
