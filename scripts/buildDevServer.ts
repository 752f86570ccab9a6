import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { cacheDirectory, serverDirectory } from './paths';

/** Builds server/dev and sets APLOMB_DEV_SERVER_BINARY to its path, unless that is already set. */
export default function buildDevServer(): void {
  if (process.env.APLOMB_DEV_SERVER_BINARY) return;
  const binaryPath = path.join(cacheDirectory, 'dev-server');
  execFileSync('go', ['build', '-o', binaryPath, './dev'], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  process.env.APLOMB_DEV_SERVER_BINARY = binaryPath;
}
