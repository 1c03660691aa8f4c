import {defineConfig} from '@playwright/test';
import {LAUNCH, PHONE} from './test/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './test/support/buildCatalogues.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  // A test that passes only on its second try is listed as flaky. Find its race with LAG_MS.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {...PHONE, launchOptions: LAUNCH, actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
