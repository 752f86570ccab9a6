import type { Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';

declare const aplombDev: DevControls;

type ReadFault = 'hold' | 'fail';
type RestoreReads = () => Promise<void>;

async function injectReadFault(page: Page, fault: ReadFault): Promise<RestoreReads> {
  const injection = await page.evaluateHandle(async (injectedFault) => {
    const account = await aplombDev.runtime.session.getAccount();
    if (!account) throw new Error('injectReadFault: no account is signed in');
    const { database } = account;
    const { read } = database;
    let releaseReads = () => {};
    const releaseSignal = new Promise<void>((resolve) => (releaseReads = resolve));
    database.read = async (callback) => {
      if (injectedFault === 'fail') throw new Error('database.read: simulated I/O error');
      await releaseSignal;
      return read(callback);
    };
    return {
      restoreReads() {
        database.read = read;
        releaseReads();
      },
    };
  }, fault);
  return () => injection.evaluate((handle) => handle.restoreReads());
}

/** Rejects every database read until the returned function is called. Cached results remain. */
export function failReads(page: Page): Promise<RestoreReads> {
  return injectReadFault(page, 'fail');
}

/** Keeps every database read pending until the returned function is called. */
export function holdReads(page: Page): Promise<RestoreReads> {
  return injectReadFault(page, 'hold');
}
