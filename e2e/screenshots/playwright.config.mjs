import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.mjs';
import { outputDirectory } from '../support/environment.mjs';

// For example, SCREENSHOT_LOCALES=de-DE,ja-JP adds those languages at the smallest supported width.
const extraLocales = process.env.SCREENSHOT_LOCALES?.split(',') ?? [];

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  fullyParallel: true,
  outputDir: `../../${outputDirectory}/results`,
  webServer: { ...baseConfig.webServer, command: `${baseConfig.webServer.command} --seed`, cwd: '../..' },
  projects: [
    { name: 'light' },
    { name: 'arabic', use: { locale: 'ar-EG' } },
    ...extraLocales.map((locale) => ({ name: locale, use: { locale, viewport: { width: 320, height: 700 } } })),
  ],
});
