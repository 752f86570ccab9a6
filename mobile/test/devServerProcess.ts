import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const MAX_LOG_LENGTH = 20_000;

export interface DevServerProcess {
  url: string;
  /** The end of the server's standard error. */
  getLog(): string;
  stop(): Promise<void>;
}

/** Starts the binary at APLOMB_DEV_SERVER_BINARY with `flags`, and waits until it listens. */
export async function spawnDevServer(flags: string[]): Promise<DevServerProcess> {
  const binaryPath = process.env.APLOMB_DEV_SERVER_BINARY;
  if (!binaryPath) throw new Error('APLOMB_DEV_SERVER_BINARY is not set');
  const child = spawn(binaryPath, flags);
  const closed = once(child, 'close');
  let log = '';
  child.stderr.on('data', (chunk) => (log = (log + chunk).slice(-MAX_LOG_LENGTH)));

  async function stop() {
    child.kill('SIGKILL');
    await closed;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /listening on (http:\S+)/.exec(line)?.[1];
      if (url) resolve({ url, getLog: () => log, stop });
    });
    closed.then(
      ([code]) => reject(new Error(`Dev server exited with code ${code}: ${log}`)),
      reject,
    );
  });
}
