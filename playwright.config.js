import { defineConfig } from '@playwright/test';
import { PHONE } from './test/browser/support/screens.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.js',
  globalSetup: './test/browser/support/prepare.js',
  // Every test has its own server and browser profile.
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { viewport: PHONE, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
