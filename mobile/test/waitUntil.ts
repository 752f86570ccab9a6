import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAXIMUM_POLL_COUNT = 3000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  for (let pollCount = 0; !(await condition()); pollCount += 1) {
    if (pollCount === MAXIMUM_POLL_COUNT) throw new Error(`timeout waiting for ${condition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
