import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

// In order of preference. The headless shell starts several times faster than the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (!chromiumPath) throw new Error(`None of ${CHROMIUM_NAMES} is on PATH; set CHROMIUM_PATH`);
  return chromiumPath;
}

// Dates that tests compute agree with the phone's.
process.env.TZ = 'America/Toronto';
// Workers inherit the id. Playwright empties outputDir, so concurrent runs cannot share one.
process.env.E2E_RUN_ID ??= `${Date.now()}-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', process.env.E2E_RUN_ID),
  globalSetup: ['./scripts/buildDevServer.ts', './e2e/support/servePreview.ts'],
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky, to be fixed.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: process.env.TZ,
    locale: 'en-CA',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'bench', testMatch: 'bench/*.bench.ts', timeout: 600_000, workers: 1 },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
