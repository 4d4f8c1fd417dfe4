import { defineConfig } from '@playwright/test';
import { lightChromiumPath } from './support/chromium';

export default defineConfig({
  globalSetup: './support/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: lightChromiumPath() } },
});
