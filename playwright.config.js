import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './tools/chromium.js';

const port = Number(process.env.E2E_PORT ?? 5190);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node dev/server/serve.js --production --port ${port}`,
    url: baseURL,
    timeout: 240_000,
    // With E2E_PORT, the flows run against the preview already on that port.
    reuseExistingServer: Boolean(process.env.E2E_PORT),
  },
});
