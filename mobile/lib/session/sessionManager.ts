import { z } from 'zod';

import type { ConnectivityStore } from '@/stores/connectivityStore';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';

import { type ApiError, getFailureCode } from '../api/ApiError';
import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import type { ApiConnection } from '../api/sendRequest';
import type { Services } from '../services/types';
import { createTaskQueue } from '../taskQueue';
import { type Account, openAccount } from './account';
import { createCredentialStorage, type Credentials } from './credentials';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;
const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export class SessionManager {
  readonly store: SessionStore = createSessionStore();
  private readonly storage;
  private readonly resumeListeners = new Set<() => void>();
  private credentials: Credentials | null = null;
  /** Sign-in, sign-out and erasure run one at a time. */
  private readonly runTransition = createTaskQueue();

  constructor(
    private readonly services: Services,
    private readonly connectivity: ConnectivityStore,
  ) {
    this.storage = createCredentialStorage(services.secureStorage);
    void this.load();
  }

  /** Opens the stored session. A failure is published as `loadError`. */
  private load(): Promise<void> {
    return this.runTransition(async () => {
      const stored = await this.storage.get('current');
      if (stored) await this.activate(stored);
      this.store.setState({ isLoaded: true });
      this.resume();
    }).catch((loadError: unknown) => this.store.setState({ isLoaded: true, loadError }));
  }

  /** Loads again after a failure, such as a keychain read before the phone's first unlock. */
  retryLoad(): void {
    if (!this.store.getState().loadError) return;
    this.store.setState({ isLoaded: false, loadError: null });
    void this.load();
  }

  /** The signed-in account once the stored session is open. For background tasks. */
  getAccount(): Promise<Account | null> {
    this.retryLoad();
    return this.runTransition(async () => this.store.getState().account);
  }

  /** Called at launch and on each return to the foreground. */
  resume(): void {
    this.store.getState().account?.sync.request();
    // Both are tried again at the next call.
    this.renewToken().catch(() => undefined);
    this.revokePreviousSession().catch(() => undefined);
    this.resumeListeners.forEach((listener) => listener());
  }

  onResume(listener: () => void): void {
    this.resumeListeners.add(listener);
  }

  requestCode(email: string, locale: api.Locale): Promise<void> {
    return api.requestSignInCode(
      { email, locale },
      this.createConnection(() => null),
    );
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const known = this.credentials ?? (await this.storage.get('previous'));
    const previousToken = known?.email === email ? known.token : undefined;
    const connection = this.createConnection(() => null);
    const session = await api.verifySignInCode({ email, code, previousToken }, connection);
    assertReply(connection, sessionSchema, session);
    await this.start({ ...session, email });
  }

  start(session: Omit<Credentials, 'receivedAt'>): Promise<void> {
    return this.runTransition(async () => {
      const credentials = { ...session, receivedAt: this.services.clock.getTime().getTime() };
      await this.storage.set('current', credentials);
      await this.activate(credentials);
      this.resume();
    });
  }

  /** Keeps the account's database, so that unsent changes sync at its next sign-in. */
  signOut(): Promise<void> {
    return this.runTransition(async () => {
      if (!this.credentials) return;
      await this.storage.set('previous', { ...this.credentials, isRevoked: false });
      await this.storage.set('current', null);
      await this.deactivate();
      this.resume();
    });
  }

  /** Online only. Nothing local is removed unless the server has recorded the deletion. */
  async deleteAccount(): Promise<void> {
    const account = await this.getAccount();
    if (!account) return;
    const reply = await api.deleteAccount(account.api).catch((error: unknown) => {
      if (getFailureCode(error) !== 'account_deleted') throw error;
    });
    assertReply(account.api, z.undefined(), reply);
    await this.eraseAccount(account.userId);
  }

  private createConnection(getToken: () => string | null): ApiConnection {
    const { apiUrl: baseUrl, network } = this.services;
    return {
      baseUrl,
      network,
      getToken,
      onOutcome: (...outcome) => this.handleOutcome(...outcome),
    };
  }

  private handleOutcome(error: ApiError | null, token: string | null): void {
    this.connectivity.setState({ isServerReachable: error?.code !== 'offline' });
    if (!this.credentials || token !== this.credentials.token) return;
    if (error?.code === 'unauthorized') this.store.setState({ needsReauthentication: true });
    if (error?.code === 'account_deleted') {
      this.eraseAccount(this.credentials.userId).catch(this.services.crashReporter.recordError);
    }
  }

  private async activate(credentials: Credentials): Promise<void> {
    const { userId } = credentials;
    const openedAccount = this.store.getState().account;
    if (openedAccount && openedAccount.userId !== userId) await this.deactivate();
    this.credentials = credentials;
    // A request that outlives its account must never carry the next account's token.
    const connection = this.createConnection(() =>
      this.credentials?.userId === userId ? this.credentials.token : null,
    );
    const account =
      this.store.getState().account ??
      (await openAccount(credentials, this.services, connection, this.connectivity));
    this.store.setState({ account, needsReauthentication: false });
  }

  private async deactivate(): Promise<void> {
    const { account } = this.store.getState();
    const { notifications, geofencing, documents, crashReporter } = this.services;
    this.credentials = null;
    this.store.setState({ account: null, needsReauthentication: false });
    await account?.close();
    const cleanups = [
      notifications.cancelAll(),
      geofencing.setRegions([]),
      documents.clearCaches(),
    ];
    await Promise.all(cleanups.map((cleanup) => cleanup.catch(crashReporter.recordError)));
  }

  private eraseAccount(userId: string): Promise<void> {
    return this.runTransition(async () => {
      const previous = await this.storage.get('previous');
      const isCurrent = this.credentials?.userId === userId;
      if (!isCurrent && previous?.userId !== userId) return;
      if (isCurrent) await this.deactivate();
      await this.services.databaseFiles.remove(userId);
      await this.services.photoFiles.removeAll(userId);
      // Last, so that an interrupted erasure resumes when the token is next refused.
      if (previous?.userId === userId) await this.storage.set('previous', null);
      if (isCurrent) await this.storage.set('current', null);
    });
  }

  private async renewToken(): Promise<void> {
    const { credentials } = this;
    const now = this.services.clock.getTime().getTime();
    if (!credentials || Math.abs(now - credentials.receivedAt) < TOKEN_RENEWAL_INTERVAL_MS) return;
    const { token } = await api.refreshSession(this.createConnection(() => credentials.token));
    await this.runTransition(async () => {
      if (!token || this.credentials !== credentials) return;
      this.credentials = { ...credentials, token, receivedAt: now };
      await this.storage.set('current', this.credentials);
    });
  }

  private async revokePreviousSession(): Promise<void> {
    const previous = await this.storage.get('previous');
    if (!previous || previous.isRevoked) return;
    const connection = this.createConnection(() => previous.token);
    try {
      assertReply(connection, z.undefined(), await api.revokeSession(connection));
    } catch (error) {
      if (getFailureCode(error) === 'account_deleted') return this.eraseAccount(previous.userId);
      if (getFailureCode(error) !== 'unauthorized') throw error;
    }
    await this.runTransition(async () => {
      if ((await this.storage.get('previous'))?.token !== previous.token) return;
      await this.storage.set('previous', { ...previous, isRevoked: true });
    });
  }
}
