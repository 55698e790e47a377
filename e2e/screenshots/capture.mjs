import { test as baseTest } from '../support/fixtures.mjs';
import { createSessions } from '../support/sessions.mjs';
import { emulateFontScale } from './fontScale.mjs';

const API_PATTERN = '**/api/v1/**';
const QUIET_PERIOD_MS = 400;
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  page: async ({ page, fontScale }, use) => {
    if (fontScale !== 1) {
      await emulateFontScale(page, fontScale);
    }
    await use(page);
  },
  demo: [async ({}, use) => use(await createSessions({ isDemo: true })), { scope: 'worker' }],
  emptyCaterer: [async ({}, use) => use(await createSessions()), { scope: 'worker' }],
});

/** The `light` project saves the dark variant too, which costs less than loading the page again. */
export async function saveScreenshot(page, name, options = {}) {
  const variant = test.info().project.name;
  await page.screenshot({ path: `screenshots/${name}.${variant}.png`, ...options });
  if (variant === 'light') {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(QUIET_PERIOD_MS);
    await page.screenshot({ path: `screenshots/${name}.dark.png`, ...options });
    await page.emulateMedia({ colorScheme: 'light' });
  }
}

/** Returns a function that resolves once no request has been in flight for QUIET_PERIOD_MS. */
function watchNetwork(page) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on('request', (request) => {
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  return async function waitUntilIdle() {
    const countWhenIdle = pendingRequests.size === 0 ? requestCount : null;
    await page.waitForTimeout(QUIET_PERIOD_MS);
    return countWhenIdle === requestCount ? undefined : waitUntilIdle();
  };
}

async function interceptApi(page, state) {
  if (state === 'loading') {
    await page.route(API_PATTERN, () => {});
  } else if (state === 'error') {
    await page.route(API_PATTERN, (route) =>
      route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  }
}

export const DETAIL_STATES = ['loaded', 'loading', 'error', 'offline'];
export const LIST_STATES = [...DETAIL_STATES, 'empty'];

/**
 * Saves `screenshots/<name>.<state>.<variant>.png` for each of `states`. `open(app, session)` goes to the screen,
 * signed in to the demo business with `role`, or to an empty business in the `empty` state. `role: null` is signed out.
 */
export function captureScreen(name, { role = 'owner', states = ['loaded'], open = async () => {} } = {}) {
  for (const state of states.filter((candidate) => candidate !== 'offline')) {
    test(`${name} ${state}`, async ({ app, page, context, demo, emptyCaterer }) => {
      const session = (state === 'empty' ? emptyCaterer : demo)[role];
      const waitUntilIdle = watchNetwork(page);
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await interceptApi(page, state);
      await app.open(session);
      await open(app, session);
      await (state === 'loading' ? page.waitForTimeout(QUIET_PERIOD_MS) : waitUntilIdle());
      await saveScreenshot(page, `${name}.${state}`);
      if (state === 'loaded' && states.includes('offline')) {
        await context.setOffline(true);
        await page.waitForTimeout(QUIET_PERIOD_MS);
        await saveScreenshot(page, `${name}.offline`);
      }
    });
  }
}
