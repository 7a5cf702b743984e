import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Selects the Chromium in `CHROMIUM_PATH` or on `PATH`, so that Playwright downloads no browser. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH; set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  return { executablePath };
}
