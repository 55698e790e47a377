import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.mjs';
import { outputDirectory } from '../support/environment.mjs';

// For example, SCREENSHOT_LOCALES=de-DE,ja-JP adds those languages at the smallest supported width.
const extraLocales = process.env.SCREENSHOT_LOCALES?.split(',') ?? [];
// The viewport is twice as high as the phone's, to show as much content as at the default text size.
const largeTextProject = { name: 'large-text', use: { fontScale: 2, viewport: { width: 390, height: 1688 } } };

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  fullyParallel: true,
  outputDir: `../../${outputDirectory}/results`,
  webServer: { ...baseConfig.webServer, command: `${baseConfig.webServer.command} --seed`, cwd: '../..' },
  projects: [
    { name: 'light' },
    { name: 'arabic', use: { locale: 'ar-EG' } },
    ...(process.env.SCREENSHOT_LARGE_TEXT ? [largeTextProject] : []),
    ...extraLocales.map((locale) => ({ name: locale, use: { locale, viewport: { width: 320, height: 700 } } })),
  ],
});
