import type { Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';

declare const aplombDev: DevControls;

interface ReadFault {
  kind: 'hold' | 'fail';
  /** Limits the fault to local queries whose result, or its first row, has one of these keys. */
  resultKeys?: string[];
}

type RestoreReads = () => Promise<void>;

async function injectReadFault(page: Page, fault: ReadFault): Promise<RestoreReads> {
  const injection = await page.evaluateHandle(async ({ kind, resultKeys }) => {
    const account = await aplombDev.runtime.session.getAccount();
    if (!account) throw new Error('injectReadFault: no account is signed in');
    const { database } = account;
    const { read } = database;
    let releaseReads = () => {};
    const releaseSignal = new Promise<void>((resolve) => (releaseReads = resolve));
    database.read = async (callback) => {
      if (resultKeys) {
        const result = await read(callback);
        const [row] = [(result as { value?: unknown } | null)?.value].flat();
        if (!resultKeys.some((key) => key in Object(row))) return result;
      }
      if (kind === 'fail') throw new Error('database.read: simulated I/O error');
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

/** Rejects database reads until the returned function is called. Cached results remain. */
export function failReads(page: Page, resultKeys?: string[]): Promise<RestoreReads> {
  return injectReadFault(page, { kind: 'fail', resultKeys });
}

/** Keeps database reads pending until the returned function is called. */
export function holdReads(page: Page, resultKeys?: string[]): Promise<RestoreReads> {
  return injectReadFault(page, { kind: 'hold', resultKeys });
}

/** The skeleton has no size until its appearance delay has elapsed. */
export function waitForSkeleton(page: Page): Promise<void> {
  return page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
}
