import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { DEMO_EMAIL } from '@/dev/devServerClient';
import { listLatestEntries } from '@/lib/db/entryRepository';
import { findOffers } from '@/lib/db/offerRepository';
import { cachedTickets } from '@/lib/db/ticketRepository';
import { toLocalDate } from '@/lib/domain/dates';
import { getJobAlertClient } from '@/lib/jobAlerts/JobAlertClient';
import { updateProfile } from '@/lib/operations/profile';
import { sendTicket } from '@/lib/support/tickets';
import { navigationRef, openDrawerScreen } from '@/navigation/navigationRef';
import { setUpDevServer } from '@/test/devServer';
import { addSite, listAllEntries, setTime } from '@/test/fixtures';
import { createOfflinePhone, createPhone, Phone } from '@/test/phone';
import { createTestServices } from '@/test/services';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });
// The query cache's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

const server = setUpDevServer({ hasDemoAccount: true });
let consoleMessages;

beforeEach(() => {
  // The database, the network and the clock update the app at times that no act() call covers.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  consoleMessages = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function expectLoadedScreen(heading) {
  await screen.findAllByRole('heading', { name: heading });
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}

async function renderDemoAccount() {
  const phone = await createPhone(server, DEMO_EMAIL);
  // The demo history ends on the real date.
  phone.services.clock.set(new Date());
  await getJobAlertClient(phone.account).sync();
  render(<App runtime={phone.runtime} />);
  await expectLoadedScreen('This week');
  return phone;
}

/** The heading and parameters of each stack screen, by route name. */
async function prepareStackScreens(phone) {
  await sendTicket(phone.account, { subject: 'Hours', body: 'A question', includesLog: false }, '');
  const [ticket] = await phone.read(cachedTickets.get);
  const [offer] = await phone.read(findOffers);
  const [entry] = await phone.read(listLatestEntries, toLocalDate(new Date()), 1);
  const period = entry.date.slice(0, 7);
  return {
    Profile: ['Profile'],
    EntryEditor: [/day, /, { entryId: entry.id }],
    Unsent: ['Unsent changes'],
    Employer: [entry.employer, { employerKey: entry.employerKey, period }],
    Import: ['Import declared hours'],
    SendComplaint: ['Complaint PDF', { period }],
    Offer: ['Job offer', { offerId: offer.id }],
    SiteEditor: ['Site', { siteId: entry.siteId }],
    Ticket: ['Your message', { ticketId: ticket.id }],
    NewTicket: ['New message'],
    Privacy: ['Privacy'],
    About: ['About Aplomb'],
    DeleteAccount: ['Delete account'],
    AutomaticHours: ['Automatic hours'],
    Reminders: ['Reminders'],
    Reauthenticate: ['Sign in again'],
  };
}

test('renders every tab', async () => {
  await renderDemoAccount();
  const headings = { Week: 'Week', Check: 'Hours check', Jobs: 'Job offers', Sites: 'Sites' };
  for (const [name, heading] of Object.entries(headings)) {
    await pressControl('tab', new RegExp(`^${name}`));
    await expectLoadedScreen(heading);
  }
});

test('renders every drawer screen', async () => {
  await renderDemoAccount();
  const headings = {
    Reports: 'Reports and export',
    Year: 'My year',
    Archive: 'Archive',
    Offices: 'Nearest office',
    Support: 'Support',
    Settings: 'Settings',
  };
  // The drawer reveals its items through animated props, which the test renderer does not apply.
  for (const [name, heading] of Object.entries(headings)) {
    openDrawerScreen({ screen: name });
    await expectLoadedScreen(heading);
  }
});

test('renders every stack screen', async () => {
  const stackScreens = await prepareStackScreens(await renderDemoAccount());
  expect(['Main', ...Object.keys(stackScreens)].sort()).toEqual(
    [...navigationRef.getRootState().routeNames].sort(),
  );
  for (const [name, [heading, parameters]] of Object.entries(stackScreens)) {
    navigationRef.navigate(name, parameters);
    await expectLoadedScreen(heading);
    navigationRef.goBack();
    await expectLoadedScreen('This week');
  }
});

test('a signed-out launch hides the splash screen on the sign-in screen', async () => {
  const phone = new Phone(createTestServices(server.url));
  await phone.launch();
  render(<App runtime={phone.runtime} />);

  await expectLoadedScreen('Sign in or sign up');
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('a new account opens on the profile setup', async () => {
  render(<App runtime={(await createPhone(server)).runtime} />);

  await expectLoadedScreen('Welcome to Aplomb');
});

test('a punch in and a punch out log the day', async () => {
  const phone = await createPhone(server);
  await phone.edit(updateProfile, { trade: 'electrician' });
  await addSite(phone);
  setTime(phone, '07:00');
  render(<App runtime={phone.runtime} />);

  await pressControl('button', 'Punch in');
  await pressControl('radio', /Tour du Havre/);
  await screen.findByRole('timer');
  setTime(phone, '15:00');
  // The button ignores presses for a moment after a punch.
  await waitFor(async () => {
    const button = screen.queryByRole('button', { name: 'Punch out' });
    if (button) await userEvent.press(button);
    expect(await listAllEntries(phone)).toHaveLength(1);
  });
  await pressControl('radio', /^30/);
  await pressControl('button', 'Save 7.5 h');

  await screen.findByText('7.5 h saved');
  expect(await listAllEntries(phone)).toMatchObject([
    { start: '07:00', end: '15:00', breakMin: 30 },
  ]);
});

describe('after a launch with an unreadable keychain', () => {
  beforeEach(async () => {
    const phone = await createOfflinePhone();
    const readItem = jest.spyOn(phone.services.secureStorage, 'getItem');
    readItem.mockRejectedValue(new Error('the keychain is locked'));
    await phone.launch();
    render(<App runtime={phone.runtime} />);
    await expectLoadedScreen('Aplomb hit a problem');
    readItem.mockRestore();
    // React logs each error that a boundary catches.
    consoleMessages = consoleMessages.filter((text) => !text.includes('the keychain is locked'));
  });

  test('the splash screen is hidden', async () => {
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  test('the retry button opens the account', async () => {
    await pressControl('button', 'Try again');

    await expectLoadedScreen('This week');
  });

  test('a return to the foreground opens the account', async () => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener('active');
    }

    await expectLoadedScreen('This week');
  });
});
