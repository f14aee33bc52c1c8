import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.ts';

export default defineConfig({
  globalSetup: ['../apps/server/test/support/test-databases.ts', './support/web-app-setup.ts'],
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions(), screenshot: 'only-on-failure' },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'features', testIgnore: 'acceptance/**' },
  ],
});
