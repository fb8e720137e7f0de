import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palettes } from '../mobile/theme/tokens';
import { findChromium } from './chromium';

const ICON_SIZE = 1024;
const { background, surfaceRaised } = palettes.dark;

const ICONS = [
  {
    name: 'icon',
    logoPercent: 72,
    backdrop: `radial-gradient(${surfaceRaised}, ${background} 75%)`,
  },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', logoPercent: 50, backdrop: 'transparent' },
  { name: 'splash-icon', logoPercent: 100, backdrop: 'transparent' },
];

/** Renders mobile/assets/logo.svg to the PNG files that app.json names. */
async function renderIcons() {
  const logo = readFileSync('mobile/assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { name, logoPercent, backdrop } of ICONS) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backdrop}">
        <div style="display: grid; width: ${logoPercent}%">${logo}</div>
      </body>`);
    await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
