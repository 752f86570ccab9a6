import { expect, type Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/requestFaults';

declare const aplombDev: DevControls;

type ReadFault = 'loading' | 'error' | 'crash';
type Route = { name: string; params?: object };

const PERIOD = '2026-05';

const createDrawerRoute = (screen: string, params?: object) => ({
  name: 'Main',
  params: { screen, params },
});
const createTabRoute = (screen: string) => createDrawerRoute('Tabs', { screen });

/** Every screen that reads the account's database, by screenshot name. */
const ROUTES = {
  home: createTabRoute('Home'),
  week: createTabRoute('Week'),
  check: createTabRoute('Check'),
  jobs: createTabRoute('Jobs'),
  sites: createTabRoute('Sites'),
  reports: createDrawerRoute('Reports'),
  year: createDrawerRoute('Year'),
  archive: createDrawerRoute('Archive'),
  offices: createDrawerRoute('Offices'),
  support: createDrawerRoute('Support'),
  settings: createDrawerRoute('Settings'),
  profile: { name: 'Profile' },
  entry: { name: 'EntryEditor', params: {} },
  unsent: { name: 'Unsent' },
  employer: { name: 'Employer', params: { employerKey: 'unknown', period: PERIOD } },
  import: { name: 'Import' },
  complaint: { name: 'SendComplaint', params: { period: PERIOD } },
  offer: { name: 'Offer', params: { offerId: 'unknown' } },
  'site-editor': { name: 'SiteEditor', params: {} },
  ticket: { name: 'Ticket', params: { ticketId: 'unknown' } },
  'new-ticket': { name: 'NewTicket' },
  'automatic-hours': { name: 'AutomaticHours' },
  reminders: { name: 'Reminders' },
} satisfies Record<string, Route>;

const OFFLINE_ROUTE_NAMES = [
  'sites',
  'reports',
  'year',
  'archive',
  'settings',
  'profile',
  'entry',
  'automatic-hours',
  'reminders',
  'new-ticket',
] as const;

/** Replaces the navigation state, which unmounts the previous screen. */
function openRoute(page: Page, route: Route): Promise<void> {
  return page.evaluate((target) => {
    aplombDev.navigationRef.resetRoot({ routes: [target] });
  }, route);
}

/**
 * Signs in, and holds or rejects every read after the one that returns the app stage 'ready'.
 * With 'crash', that read is rejected too.
 */
function signInWithReadFault(page: Page, email: string, fault: ReadFault): Promise<void> {
  return page.evaluate(
    async (options) => {
      const { session } = aplombDev.runtime;
      const credentials = await aplombDev.server.createSession(options.email);
      await session.start({ ...credentials, email: options.email });
      const account = await session.getAccount();
      if (!account) throw new Error('session.start did not open an account');
      const { read } = account.database;
      let isReady = false;
      account.database.read = async (callback) => {
        const result = await read(callback);
        const isStage = (result as { value?: unknown } | null)?.value === 'ready';
        isReady ||= isStage;
        if (!isReady || (isStage && options.fault !== 'crash')) return result;
        if (options.fault === 'loading') return new Promise<never>(() => {});
        throw new Error('database.read: simulated I/O error');
      };
    },
    { email, fault },
  );
}

for (const fault of ['loading', 'error'] as const) {
  test(`every database screen in its ${fault} state`, async ({ account, page, phone }) => {
    await signInWithReadFault(page, account.email, fault);
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    const indicator =
      fault === 'loading'
        ? page.getByRole('progressbar', { name: 'Loading' })
        : page.getByRole('heading', { name: 'This didn’t load' });
    for (const [name, route] of Object.entries(ROUTES)) {
      await openRoute(page, route);
      await indicator.waitFor();
      await captureScreen(phone, `states/${fault}-${name}`);
    }
  });
}

test('screens with no offline capture in their feature', async ({ page, phone, server }) => {
  await phone.signIn(await server.getDemoAccount());
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await phone.setOffline(true);
  for (const name of OFFLINE_ROUTE_NAMES) {
    await openRoute(page, ROUTES[name]);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await captureScreen(phone, `states/offline-${name}`);
  }
});

test('crash recovery', async ({ account, page, phone }) => {
  await signInWithReadFault(page, account.email, 'crash');
  await page.getByText('Aplomb hit a problem').waitFor();
  await captureScreen(phone, 'states/crash', { variants: true });
});

test('first sync in progress', async ({ account, page, phone }) => {
  const releaseRequests = await holdRequests(page, '**/changes*');
  const signInPromise = phone.signIn(account);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'states/first-sync', { variants: true });
  releaseRequests();
  await signInPromise;
});

test('a missing offer and a missing ticket', async ({ account, page, phone }) => {
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  for (const name of ['offer', 'ticket'] as const) {
    await openRoute(page, ROUTES[name]);
    await page.getByText('no longer listed').waitFor();
    await captureScreen(phone, `states/missing-${name}`);
  }
});
