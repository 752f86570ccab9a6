import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DevServerClient } from '@/dev/devServerClient';

import { registerCleanup } from './cleanup';
import { type DevServerProcess, spawnDevServer } from './devServerProcess';

/** The Go server's dev entry, as a child process on loopback. */
export class DevServer {
  private address = '127.0.0.1:0';
  private directory = '';
  private serverProcess: DevServerProcess | null = null;

  constructor(private readonly hasDemoAccount = false) {}

  get url(): string {
    return `http://${this.address}`;
  }

  get client(): DevServerClient {
    return new DevServerClient(this.url);
  }

  start(): Promise<void> {
    this.directory = mkdtempSync(path.join(tmpdir(), 'aplomb-server-'));
    return this.spawnProcess([]);
  }

  async stop(): Promise<void> {
    await this.serverProcess?.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  /** Returns the backup's directory. */
  async createBackup(): Promise<string> {
    return (await this.client.request<{ directory: string }>('POST', '/dev/backup')).directory;
  }

  /** Restarts the server at the same address, from a backup. */
  async restoreBackup(backupDirectory: string): Promise<void> {
    await this.serverProcess?.stop();
    await this.spawnProcess(['-restore-from', backupDirectory]);
  }

  async getSignInCode(email: string): Promise<string> {
    const [message] = await this.client.listEmails(email);
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`no sign-in code was sent to ${email}`);
    return code;
  }

  private async spawnProcess(extraArguments: string[]): Promise<void> {
    const dataDirectory = path.join(this.directory, 'data');
    const flags = ['-address', this.address, '-data-directory', dataDirectory];
    this.serverProcess = await spawnDevServer([
      ...flags,
      `-demo=${this.hasDemoAccount}`,
      ...extraArguments,
    ]);
    this.address = new URL(this.serverProcess.url).host;
  }
}

/** Runs a server for the current test only. */
export async function startDevServer(): Promise<DevServer> {
  const server = new DevServer();
  registerCleanup(() => server.stop());
  await server.start();
  return server;
}

/** Runs one server for all the tests of the calling file. */
export function setUpDevServer({ hasDemoAccount = false } = {}): DevServer {
  const server = new DevServer(hasDemoAccount);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}
