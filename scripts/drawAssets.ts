// Draws the app icons and the splash image from the mark. Usage: npx tsx scripts/drawAssets.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { MARK_HEIGHT, MARK_PATH, MARK_WIDTH } from '../mobile/constants/mark';
import { themes } from '../mobile/constants/themes';
import playwrightConfig from '../playwright.config';
import { rootDirectory } from './paths';

const OUTPUT_DIRECTORY = path.join(rootDirectory, 'mobile', 'assets');

// `markRatio` is the mark's height over the image's. Android masks an adaptive icon down to a
// circle of 61% of its size.
const ASSETS = [
  { name: 'icon', size: 1024, markRatio: 0.66, hasBackground: true },
  { name: 'adaptive-icon', size: 1024, markRatio: 0.46, hasBackground: false },
  { name: 'monochrome-icon', size: 1024, markRatio: 0.46, hasBackground: false },
  { name: 'notification-icon', size: 96, markRatio: 0.92, hasBackground: false },
  { name: 'splash-icon', size: 1024, markRatio: 0.62, hasBackground: false },
];

function renderSvg({ size, markRatio, hasBackground }: (typeof ASSETS)[number]): string {
  const { headerStart, headerMiddle, headerEnd, onBrand, onBrandFaint } = themes.light;
  const side = MARK_HEIGHT / markRatio;
  const background = `
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${headerStart}" />
      <stop offset="0.5" stop-color="${headerMiddle}" />
      <stop offset="1" stop-color="${headerEnd}" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)" />
    <circle cx="92%" cy="8%" r="36%" fill="${onBrandFaint}" />`;
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
      ${hasBackground ? background : ''}
      <path d="${MARK_PATH}" fill="${onBrand}"
        transform="translate(${(side - MARK_WIDTH) / 2} ${(side - MARK_HEIGHT) / 2})" />
    </svg>`;
}

async function drawAssets() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const asset of ASSETS) {
    await page.setContent(renderSvg(asset));
    await page.locator('svg').screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${asset.name}.png`),
      omitBackground: !asset.hasBackground,
    });
  }
  await browser.close();
}

void drawAssets();
