import { defineConfig } from '@playwright/test';

import {
  API_BASE_URL,
  API_PORT,
  getDatabaseUrl,
  PREVIEW_ORIGIN,
  PREVIEW_PORT,
} from './e2e/servers';
import { getChromiumLaunchOptions } from './scripts/chromium';

/** Allows for a build without a cache. */
const SERVER_START_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_ORIGIN,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    trace: 'retain-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      url: `${API_BASE_URL}/healthz`,
      env: { HTTP_ADDR: `127.0.0.1:${API_PORT}`, DATABASE_URL: getDatabaseUrl(), PREVIEW_ORIGIN },
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: `npm run preview:export && npm run preview:serve -- --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_ORIGIN,
      env: { API_BASE_URL },
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
