import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { outputDirectory, serverUrl } from './support/environment.mjs';

const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  testIgnore: 'screenshots/**',
  outputDir: `../${outputDirectory}/results`,
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-IE',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  webServer: {
    command: 'node e2e/support/startServices.mjs',
    cwd: '..',
    url: `${serverUrl}/api/v1/account`,
    timeout: 600_000,
  },
});
