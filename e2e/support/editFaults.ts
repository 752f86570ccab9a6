import type { Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';

declare const aplombDev: DevControls;

/** Keeps every `account.edit` call pending. The returned function rejects them. */
export async function holdEdits(page: Page): Promise<() => Promise<void>> {
  const injection = await page.evaluateHandle(async () => {
    const account = await aplombDev.runtime.session.getAccount();
    if (!account) throw new Error('holdEdits: no account is signed in');
    let rejectEdits = () => {};
    const failure = new Promise<never>((_, reject) => {
      rejectEdits = () => reject(new Error('account.edit: simulated I/O error'));
    });
    account.edit = () => failure;
    return { rejectEdits };
  });
  return () => injection.evaluate((handle) => handle.rejectEdits());
}
