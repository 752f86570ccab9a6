import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect, type BrowserContextOptions } from '@playwright/test';

import { type DevServerProcess, spawnDevServer } from '@/test/devServerProcess';

import type { Account } from './Account';
import { Phone } from './Phone';
import { TestServer } from './TestServer';

interface TestFixtures {
  server: TestServer;
  /** A new account with a finished profile. No phone is signed in to it yet. */
  account: Account;
  createPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  /** Launched and signed out. `page` is its page. */
  phone: Phone;
}

// Without its sockets, Metro cannot reload the page when a file changes during a test.
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

export const test = base.extend<TestFixtures, { serverProcess: DevServerProcess }>({
  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first argument
    async ({}, provide) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'aplomb-e2e-'));
      const flags = ['-address', '127.0.0.1:0', '-data-directory', dataDirectory];
      const serverProcess = await spawnDevServer(flags);
      await provide(serverProcess);
      await serverProcess.stop();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async server({ serverProcess }, provide, testInfo) {
    const server = new TestServer(serverProcess.url);
    await server.setClockOffset(0);
    await provide(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), serverProcess.getLog());
    }
  },

  account: async ({ server }, provide) => provide(await server.createAccount()),

  async createPhone({ browser, server }, provide) {
    const phones: Phone[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
      const phone = new Phone(await context.newPage(), server);
      phones.push(phone);
      await phone.launch();
      return phone;
    });
    for (const { page } of phones) await page.context().close();
    expect(phones.flatMap(({ pageErrors }) => pageErrors.map((error) => error.stack))).toEqual([]);
  },

  phone: async ({ createPhone }, provide) => provide(await createPhone()),

  page: ({ phone }, provide) => provide(phone.page),
});
