import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** The small phone also gets the longest content, so that one run shows both extremes. */
const SIZES = [
  { viewport: { width: 390, height: 844 }, content: 'normal' },
  { viewport: { width: 320, height: 568 }, content: 'long' },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  fullyParallel: true,
  timeout: 300_000,
  use: {
    ...baseConfig.use,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    trace: 'off',
  },
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: '../..' })),
  projects: SIZES.flatMap(({ viewport, content }) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${viewport.width}-${colorScheme}`,
      use: { viewport, colorScheme },
      metadata: { content },
    })),
  ),
});
