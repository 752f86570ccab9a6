import type { FileChooser, Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';
import type { DevState } from '@/dev/state';
import type { Preferences } from '@/lib/preferences';

import type { Account } from './Account';
import type { TestServer } from './TestServer';

declare const aplombDev: DevControls;

const MAX_ERROR_LENGTH = 1500;

interface ClockOptions {
  /** By default the clock stands still, so that a slow machine cannot change a punch's minute. */
  isRunning?: boolean;
  /** By default the server's clock moves too. */
  isPhoneOnly?: boolean;
}

/** One browser context with its own database and storage. */
export class Phone {
  /** Uncaught exceptions and unhandled rejections. The fixture fails a test that leaves any. */
  readonly pageErrors: Error[] = [];

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Launches the app, or kills and relaunches it. Stored data and dev settings are kept. */
  async launch(): Promise<void> {
    const url = new URL(process.env.E2E_PREVIEW_URL ?? '');
    url.searchParams.set('api', this.server.url);
    await this.page.goto('about:blank');
    const [bundle] = await Promise.all([
      this.page.waitForResponse((response) => response.request().resourceType() === 'script', {
        timeout: 0,
      }),
      this.page.goto(url.href),
    ]);
    if (await this.page.evaluate(() => 'aplombDev' in globalThis)) return;
    if (bundle.ok()) throw this.pageErrors[0] ?? new Error('The dev entry did not run');
    const failure = await this.page.request.get(bundle.url());
    throw new Error(`Bundling failed: ${(await failure.text()).slice(0, MAX_ERROR_LENGTH)}`);
  }

  /** Starts a session of its own for the account, and waits for the first sync. */
  signIn(account: Pick<Account, 'email'>): Promise<void> {
    return this.page.evaluate((email) => aplombDev.signIn(email), account.email);
  }

  /** Runs a sync and waits for it to end. */
  synchronize(): Promise<void> {
    return this.page.evaluate(() => aplombDev.synchronize());
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.evaluate((value) => aplombDev.setOffline(value), isOffline);
  }

  /** Each starts as `undetermined`, whose prompt is accepted. A `denied` prompt is refused. */
  setPermissions(permissions: DevState['permissions']): Promise<void> {
    return this.page.evaluate((value) => aplombDev.setPermissions(value), permissions);
  }

  /** Waits until the app has handled the resulting geofence events. */
  setPosition(position: DevState['position']): Promise<void> {
    return this.page.evaluate((value) => aplombDev.setPosition(value), position);
  }

  /** A `time` such as 2027-03-10T07:00 is local to America/Toronto. */
  async setClock(time: string | Date, options: ClockOptions = {}): Promise<void> {
    const timeMs = new Date(time).getTime();
    if (!options.isPhoneOnly) await this.server.setClockOffset(timeMs - Date.now());
    await this.page.evaluate((clock) => aplombDev.setClock(clock.timeMs, clock.isFrozen), {
      timeMs,
      isFrozen: !options.isRunning,
    });
  }

  getPreferences(): Promise<Preferences> {
    return this.page.evaluate(() => aplombDev.runtime.preferences.store.getState());
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    return this.page.evaluate((value) => aplombDev.runtime.preferences.update(value), changes);
  }

  /** Returns what was notified, shared, opened, monitored, requested and reported as a crash. */
  getDevState(): Promise<DevState> {
    return this.page.evaluate(() => aplombDev.getState());
  }

  /** Makes the fake PushChannel emit the offers that the server has matched to this account. */
  emitPushMessages(): Promise<void> {
    return this.page.evaluate(() => aplombDev.emitPushMessages());
  }

  /** 0 when the phone has no database for `userId`, who must be signed out. */
  countStoredTables(userId: string): Promise<number> {
    return this.page.evaluate(async (id) => {
      const connection = await aplombDev.runtime.services.databaseFiles.open(id);
      const tables = await connection.query(
        "select name from sqlite_schema where type = 'table'",
        [],
      );
      await connection.close();
      return tables.length;
    }, userId);
  }

  tapNotification(id: string, target: 'body' | 'action' = 'body'): Promise<void> {
    return this.page.evaluate((tap) => aplombDev.tapNotification(tap.id, tap.target), {
      id,
      target,
    });
  }

  /** Enters `time` (HH:mm) in the open time picker and confirms it. */
  async pickTime(time: string): Promise<void> {
    const input = this.page.locator('input[type=time]');
    await input.fill(time);
    await input.press('Enter');
    await input.waitFor({ state: 'detached' });
  }

  /** Answers the camera, gallery or document picker that `openPicker` opens. */
  async chooseFiles(
    openPicker: () => Promise<unknown>,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files);
  }
}
