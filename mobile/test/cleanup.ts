import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** The directory is removed after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'aplomb-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
