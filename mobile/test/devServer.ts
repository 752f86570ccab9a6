import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DevServerClient } from '@/dev/devServerClient';

import { registerCleanup } from './cleanup';

const LISTENING_PATTERN = /Aplomb dev server listening on http:\/\/(\S+)\s/;

function waitForAddress(child: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output: string | null = '';
    const readChunk = (chunk: Buffer) => {
      if (output === null) return;
      output += chunk.toString();
      const address = LISTENING_PATTERN.exec(output)?.[1];
      if (!address) return;
      output = null;
      resolve(address);
    };
    child.stdout?.on('data', readChunk);
    child.stderr?.on('data', readChunk);
    child.once('error', reject);
    child.once('exit', (code) => reject(new Error(`the server exited with ${code}: ${output}`)));
  });
}

/** The Go server's dev entry, as a child process on loopback. */
export class DevServer {
  private address = '127.0.0.1:0';
  private directory = '';
  private child: ChildProcess | null = null;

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
    await this.killProcess();
    rmSync(this.directory, { recursive: true, force: true });
  }

  /** Returns the backup's directory. */
  async createBackup(): Promise<string> {
    return (await this.client.request<{ directory: string }>('POST', '/dev/backup')).directory;
  }

  /** Restarts the server at the same address, from a backup. */
  async restoreBackup(backupDirectory: string): Promise<void> {
    await this.killProcess();
    await this.spawnProcess(['-restore-from', backupDirectory]);
  }

  /** The messages sent to `email`, newest first. */
  listMail(email: string) {
    return this.client.request<{ subject: string; text: string }[]>(
      'GET',
      `/dev/inbox.json?to=${encodeURIComponent(email)}`,
    );
  }

  async getSignInCode(email: string): Promise<string> {
    const [message] = await this.listMail(email);
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`no sign-in code was sent to ${email}`);
    return code;
  }

  private async spawnProcess(extraArguments: string[]): Promise<void> {
    const binaryPath = process.env.APLOMB_DEV_SERVER_BINARY;
    if (!binaryPath) throw new Error('APLOMB_DEV_SERVER_BINARY is not set');
    const dataDirectory = path.join(this.directory, 'data');
    const flags = ['-address', this.address, '-data-directory', dataDirectory];
    this.child = spawn(binaryPath, [...flags, `-demo=${this.hasDemoAccount}`, ...extraArguments]);
    this.address = await waitForAddress(this.child);
  }

  private async killProcess(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
    this.child = null;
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
