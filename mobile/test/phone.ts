import { randomUUID } from 'node:crypto';

import type { ProfileFields } from '@/lib/api/generated';
import type { Db } from '@/lib/db/database';
import { storeContents } from '@/lib/db/recordRepository';
import type { Edit } from '@/lib/operations/edit';
import { createRuntime, type Runtime } from '@/lib/runtime';
import type { Account } from '@/lib/session/account';
import { hasCompletedFirstPull } from '@/lib/sync/syncState';

import { registerCleanup } from './cleanup';
import type { DevServer } from './devServer';
import { createTestServices, type TestServices } from './services';

/** The real runtime on test services, whose files and storages survive a kill. */
export class Phone {
  runtime!: Runtime;
  private lifetime = new AbortController();

  constructor(readonly services: TestServices) {
    registerCleanup(() => this.kill());
  }

  get account(): Account {
    const { account } = this.runtime.session.store.getState();
    if (!account) throw new Error('no account is signed in');
    return account;
  }

  get isKilled(): boolean {
    return this.lifetime.signal.aborted;
  }

  /** Starts a new runtime, after killing the current one, and waits for the stored session. */
  async launch(): Promise<void> {
    this.kill();
    this.lifetime = new AbortController();
    const { signal } = this.lifetime;
    const bindToLifetime = <Service extends object>(service: Service) =>
      new Proxy(service, {
        get(target, name) {
          const member: unknown = Reflect.get(target, name);
          if (typeof member !== 'function') return member;
          return signal.aborted
            ? () => Promise.reject(new Error('the app was killed'))
            : member.bind(target);
        },
      });
    const { network, databaseFiles, secureStorage, photoFiles } = this.services;
    this.runtime = createRuntime({
      ...this.services,
      network: bindToLifetime(network),
      databaseFiles: bindToLifetime(databaseFiles),
      secureStorage: bindToLifetime(secureStorage),
      photoFiles: bindToLifetime(photoFiles),
    });
    await this.runtime.session.getAccount();
  }

  /** From this call on, the runtime can reach neither its files nor the network. */
  kill(): void {
    this.lifetime.abort();
    this.runtime?.session.store.getState().account?.sync.stop();
    this.services.databaseFiles.closeAll();
  }

  /** Calls `operation(edit, ...parameters)` as a screen would, which also requests a sync. */
  edit<Parameters extends unknown[], Result>(
    operation: (edit: Edit, ...parameters: Parameters) => Promise<Result>,
    ...parameters: Parameters
  ): Promise<Result> {
    return this.account.edit((edit) => operation(edit, ...parameters));
  }

  /** Calls `query(db, ...parameters)`. */
  read<Parameters extends unknown[], Result>(
    query: (db: Db, ...parameters: Parameters) => Promise<Result>,
    ...parameters: Parameters
  ): Promise<Result> {
    return this.account.database.read((db) => query(db, ...parameters));
  }

  /** Runs a whole sync, photos included. Rejects if the records did not sync. */
  async sync(): Promise<void> {
    const { sync } = this.account;
    await sync.run().finally(sync.waitUntilIdle);
  }

  /** Signs in as a user does, with the emailed code. */
  async signInWithCode(server: DevServer, email: string): Promise<void> {
    await this.runtime.session.requestCode(email, 'en');
    await this.runtime.session.verifyCode(email, await server.getSignInCode(email));
    await this.sync();
  }

  async goOffline(): Promise<void> {
    await this.account.sync.waitUntilIdle();
    this.services.network.setConnected(false);
  }

  goOnline(): Promise<void> {
    this.services.network.setConnected(true);
    return this.sync();
  }
}

export function createEmail(): string {
  return `worker-${randomUUID()}@example.com`;
}

/** A phone that is signed in to `server` and synced. Pass another phone's email to share its account. */
export async function createPhone(server: DevServer, email = createEmail()): Promise<Phone> {
  const phone = new Phone(createTestServices(server.url));
  await phone.launch();
  await phone.runtime.session.start({ ...(await server.client.createSession(email)), email });
  await phone.sync();
  return phone;
}

/** Syncs each phone twice in turn, after which each has seen what the others wrote in reply. */
export async function syncPhones(...phones: Phone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.goOnline();
}

/** Leaves the phones with the same records and no connection. */
export async function syncAndDisconnect(...phones: Phone[]): Promise<void> {
  await syncPhones(...phones);
  for (const phone of phones) await phone.goOffline();
}

/** A signed-in phone with a complete profile and no server. */
export async function createOfflinePhone(profileFields: ProfileFields = {}): Promise<Phone> {
  const phone = new Phone(createTestServices());
  const [userId, email] = [randomUUID(), 'worker@example.com'];
  await phone.launch();
  await phone.runtime.session.start({ userId, email, token: 'offline-token' });
  const content = {
    email,
    createdAt: '2026-01-01T00:00:00Z',
    trade: 'carpenter',
    ...profileFields,
  };
  await phone.account.database.transaction(async (db) => {
    await storeContents(db, 'profile', [{ id: userId, content }]);
    await hasCompletedFirstPull.set(db, true);
  });
  return phone;
}
