import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'artifacts/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Mexico_City',
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: {deviceScaleFactor: 2},
    },
  ],
});
