import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { devProjectDirectory } from '../../scripts/paths';

/** Serves a production-mode export of the dev project, unless E2E_PREVIEW_URL names a preview. */
export default async function servePreview() {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'aplomb-preview-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: devProjectDirectory,
    stdio: 'inherit',
  });

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
