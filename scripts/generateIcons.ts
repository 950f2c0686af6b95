/** Renders the app icon, the adaptive icon and the splash image from the logo. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';

const STYLES_BY_IMAGE = {
  splash: '',
  // iOS rounds the corners itself.
  icon: '#cabinet { rx: 0 }',
  // Android masks everything outside the central two thirds.
  'adaptive-icon': '#cabinet { display: none } #drawers { scale: 0.66; transform-origin: center }',
};

async function generateIcons(): Promise<void> {
  const logo = readFileSync('mobile/assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, style] of Object.entries(STYLES_BY_IMAGE)) {
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% } ${style}</style>${logo}`,
    );
    await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void generateIcons();
