import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const ASSETS_DIRECTORY = 'src/assets';

const NO_BACKGROUND = '#background { display: none }';
const WHITE_DOT = '#dot { fill: white }';
/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 'svg { scale: 0.667 }';

/** Each icon is `logo.svg` with CSS rules applied. */
const ICONS = [
  { name: 'icon', size: 512, rules: [] },
  // iOS applies its own mask and does not accept transparency.
  { name: 'ios-icon', size: 1024, rules: ['#background { rx: 0 }'] },
  { name: 'adaptive-icon', size: 1024, rules: [NO_BACKGROUND, ADAPTIVE_SCALE] },
  { name: 'monochrome-icon', size: 1024, rules: [NO_BACKGROUND, WHITE_DOT, ADAPTIVE_SCALE] },
  { name: 'notification-icon', size: 96, rules: [NO_BACKGROUND, WHITE_DOT, 'svg { scale: 1.5 }'] },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync(`${ASSETS_DIRECTORY}/logo.svg`, 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, rules } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } ${rules.join(' ')}</style>${logo}`,
    );
    await page.screenshot({ path: `${ASSETS_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
