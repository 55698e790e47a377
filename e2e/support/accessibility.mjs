import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs axe on the open page in the dark and the light theme. */
export async function expectNoAxeViolations(page) {
  await page.waitForLoadState();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect.soft(findings, `${page.url()} in the ${colorScheme} theme`).toEqual([]);
  }
}
