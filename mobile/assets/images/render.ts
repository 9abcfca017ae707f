/** Renders the app's icons and splash image from `logo.svg`, with the Chromium that the tests use. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/config';
import { lightColors } from '../../src/theme/colors';

const BACKGROUND = `linear-gradient(160deg, #12806F, ${lightColors.band} 70%)`;
const WHITE_FILTER = 'brightness(0) invert(1)';

/** Android crops an adaptive icon and a splash image to a circle, which `scale` keeps the logo inside. */
const IMAGES = [
  { name: 'icon', sizePx: 1024, scale: 1, background: BACKGROUND },
  { name: 'adaptiveIcon', sizePx: 1024, scale: 0.7 },
  { name: 'monochromeIcon', sizePx: 1024, scale: 0.7, filter: WHITE_FILTER },
  { name: 'notificationIcon', sizePx: 96, scale: 1.35, filter: WHITE_FILTER },
  { name: 'splash', sizePx: 768, scale: 1 },
];

async function renderImages(): Promise<void> {
  const logo = readFileSync(path.join(__dirname, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, scale, background = 'none', filter = 'none' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin:0;overflow:hidden;background:${background}">
      <div style="height:100vh;scale:${scale};filter:${filter}">${logo}</div></body>`);
    await page.screenshot({ path: path.join(__dirname, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderImages();
