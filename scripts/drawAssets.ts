// Draws the images in mobile/assets. Usage: npx tsx scripts/drawAssets.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { SVG_BY_ASSET_NAME } from './assetShapes';
import { rootDirectory } from './paths';

const OUTPUT_DIRECTORY = path.join(rootDirectory, 'mobile', 'assets');

async function drawAssets() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const [name, svg] of Object.entries(SVG_BY_ASSET_NAME)) {
    await page.setContent(svg);
    await page
      .locator('svg')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawAssets();
