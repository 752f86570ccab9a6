import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { rootDirectory } from '../../scripts/paths';
import { listAxeViolations, listSmallTouchTargets } from './accessibility';
import { scaleFonts } from './fontScale';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = path.join(rootDirectory, 'screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_WIDTH = 320;
const LARGE_FONT_SCALE = 2;
const MAX_CAPTURE_ATTEMPTS = 6;

interface CaptureOptions {
  /** Also captures the screen in dark, in French, and at 320 px with large text. */
  variants?: boolean;
  /** A taller viewport shows all of a scrolling screen. */
  height?: number;
}

/** Captures until two consecutive frames are equal. An endless animation gives its last frame. */
async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, frame);
}

async function captureAndAudit(page: Page, name: string) {
  await saveScreenshot(page, name);
  expect.soft(await listAxeViolations(page), `${name}: labels and contrast`).toEqual([]);
}

async function captureVariants(phone: Phone, name: string, height: number) {
  const { page } = phone;
  const { theme, locale } = await phone.getPreferences();

  await phone.setPreferences({ theme: 'dark' });
  await captureAndAudit(page, `${name}.dark`);

  await phone.setPreferences({ theme, locale: 'fr' });
  await saveScreenshot(page, `${name}.fr`);

  await phone.setPreferences({ locale });
  await page.setViewportSize({ width: SMALL_PHONE_WIDTH, height });
  // A frame is rendered first, so that the sizes are those of the narrow layout.
  await page.screenshot();
  const restoreFonts = await scaleFonts(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, `${name}.large`);
  await restoreFonts();
}

/** Writes screenshots/<name>.png. Accessibility faults fail the test at its end. */
export async function captureScreen(phone: Phone, name: string, options: CaptureOptions = {}) {
  const { variants = false, height = PHONE_VIEWPORT.height } = options;
  const { page } = phone;
  await page.setViewportSize({ ...PHONE_VIEWPORT, height });
  await captureAndAudit(page, name);
  expect.soft(await listSmallTouchTargets(page), `${name}: touch targets`).toEqual([]);
  if (variants) await captureVariants(phone, name, height);
  await page.setViewportSize(PHONE_VIEWPORT);
}
