import { expect, type Page } from '@playwright/test';

import type { JobOfferList, Subscription } from '@/lib/api/generated';
import { shiftDate } from '@/lib/domain/dates';

import type { Account } from './support/Account';
import { test } from './support/fixtures';
import { publishOffer, subscribeAndConfirm, subscribeToAlerts } from './support/offers';
import type { Phone } from './support/Phone';
import { fulfillJson, holdRequests } from './support/requestFaults';

let today = '2026-01-01';

// Each test has its own day, since confirming also lists that day's earlier offers.
test.beforeEach(async ({ phone }) => {
  today = shiftDate(today, 2);
  await phone.setClock(`${today}T07:00`);
});

async function openJobs(phone: Phone, account: Account) {
  await phone.signIn(account);
  await phone.page.getByRole('tab', { name: 'Jobs' }).click();
  await getAlertsSwitch(phone.page).waitFor();
}

const getAlertsSwitch = (page: Page) => page.getByRole('switch', { name: 'Job alerts' });
const getAvailabilitySwitch = (page: Page) => page.getByRole('switch', { name: 'Available for' });
const getConfirmButton = (page: Page) => page.getByRole('button', { name: 'Confirm availability' });
const getOfferRow = (page: Page) => page.getByRole('button', { name: 'Structures Nordet' });
const getSubscription = (account: Account) => account.request<Subscription>('GET', '/subscription');

async function submitPhoneNumber(page: Page, phoneNumber: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneNumber);
  await page.getByRole('button', { name: 'Text me offers' }).click();
}

test('acceptance check 8: a matching offer arrives by text and notification, unread', async ({
  account,
  page,
  phone,
  server,
}) => {
  await openJobs(phone, account);
  await getAlertsSwitch(page).click();
  await page.getByRole('checkbox', { name: 'Text' }).click();
  await submitPhoneNumber(page, '(514) 555-0108');
  await expect(page.getByRole('checkbox', { name: 'Text' })).toBeChecked();
  await getConfirmButton(page).click();
  await expect(page.getByText('Confirmed for today · resets')).toBeVisible();

  await publishOffer(server);
  await phone.emitPushMessages();

  await expect
    .poll(() => server.listSmsMessages('+15145550108'))
    .toMatchObject([{ text: expect.stringContaining('Structures Nordet') }]);
  expect((await phone.getDevState()).shownNotifications).toMatchObject([
    { title: 'Job offer: Electrician', body: expect.stringContaining('Structures Nordet') },
  ]);
  await expect(getOfferRow(page)).toContainText('New');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('tab', { name: 'Jobs, 1 unread' })).toBeVisible();
  await expect(page.getByText('1 unread job offer', { exact: true })).toBeVisible();
});

test('acceptance check 9: nothing is sent without a confirmation for today', async ({
  page,
  phone,
  server,
}) => {
  const account = await server.createAccount({ phone: '514 555-0109' });
  const availableAccount = await server.createAccount({ phone: '514 555-0110' });
  await subscribeAndConfirm(account, ['email', 'sms', 'push']);
  await phone.setPermissions({ notifications: 'granted' });
  await openJobs(phone, account);
  await expect(getAvailabilitySwitch(page)).toBeChecked();

  await phone.setClock(`${shiftDate(today, 1)}T00:01`);
  await expect(getAvailabilitySwitch(page)).not.toBeChecked();
  await subscribeAndConfirm(availableAccount, ['email', 'sms']);
  const { recipientCount } = await publishOffer(server);
  // The available worker's messages show that the server has finished sending.
  await expect.poll(() => server.listSmsMessages('+15145550110')).toHaveLength(1);
  await server.waitForEmail(availableAccount.email);
  await phone.emitPushMessages();

  expect(recipientCount).toBe(1);
  expect(await server.listSmsMessages('+15145550109')).toEqual([]);
  expect(await server.listEmails(account.email)).toEqual([]);
  expect((await phone.getDevState()).shownNotifications).toEqual([]);
  await expect(page.getByText('No offers yet')).toBeVisible();
});

test('a notification opens its offer and marks it as read', async ({
  account,
  page,
  phone,
  server,
}) => {
  await subscribeAndConfirm(account, ['push']);
  await phone.setPermissions({ notifications: 'granted' });
  await openJobs(phone, account);
  const { id } = await publishOffer(server);
  await phone.emitPushMessages();
  await phone.tapNotification(`offer-${id}`);

  await expect(page.getByText('Monday, March 23, 2026')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getOfferRow(page)).not.toContainText('New');
  await expect(page.getByRole('tab', { name: 'Jobs', exact: true })).toBeVisible();
});

test("an offer's contacts open the dialer and the mail app", async ({
  account,
  page,
  phone,
  server,
}) => {
  await subscribeAndConfirm(account, ['email']);
  await publishOffer(server);
  await openJobs(phone, account);
  await getOfferRow(page).click();
  await page.getByRole('button', { name: 'Call 514 555-0100' }).click();
  await page.getByRole('button', { name: 'Email hiring@example.com' }).click();

  await expect
    .poll(async () => (await phone.getDevState()).openedUrls)
    .toEqual(['tel:5145550100', 'mailto:hiring@example.com?subject=Job%20offer%3A%20Electrician']);
});

test('offline, a read mark and an unsubscribe are pending until the phone reconnects', async ({
  account,
  page,
  phone,
  server,
}) => {
  await subscribeAndConfirm(account, ['email']);
  await publishOffer(server);
  await openJobs(phone, account);
  await getOfferRow(page).waitFor();
  await phone.setOffline(true);
  await getOfferRow(page).click();
  await expect(page.getByText('Call the site office before noon')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await getAlertsSwitch(page).click();
  await expect(getAlertsSwitch(page)).not.toBeChecked();

  await phone.launch();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await expect(getAlertsSwitch(page)).toContainText('Pending');
  await expect(getOfferRow(page)).toContainText('Read · pending');

  await phone.setOffline(false);
  await expect(getAlertsSwitch(page)).not.toContainText('Pending');
  await expect(getOfferRow(page)).not.toContainText('pending');
  expect(await getSubscription(account)).toMatchObject({ subscribed: false });
  const { offers } = await account.request<JobOfferList>('GET', '/offers');
  expect(offers).toMatchObject([{ read: true }]);
});

test("confirming with alerts off turns them on and lists the day's earlier offers", async ({
  account,
  page,
  phone,
  server,
}) => {
  await publishOffer(server);
  await openJobs(phone, account);
  await getConfirmButton(page).click();
  await page.getByRole('button', { name: 'Turn on and confirm' }).click();

  await expect(getOfferRow(page)).toBeVisible();
  expect(await getSubscription(account)).toMatchObject({ subscribed: true, availableDate: today });
  expect((await phone.getDevState()).permissionRequests).toEqual(['notifications']);
});

test('the availability switch updates optimistically and rolls back on a failure', async ({
  account,
  page,
  phone,
}) => {
  await subscribeToAlerts(account, ['email']);
  await openJobs(phone, account);
  const abortRequests = await holdRequests(page, '**/availability', (route) => route.abort());
  await getAvailabilitySwitch(page).click();
  await expect(getAvailabilitySwitch(page)).toBeChecked();

  abortRequests();
  await expect(page.getByText('Availability needs a connection. Try again')).toBeVisible();
  await expect(getAvailabilitySwitch(page)).not.toBeChecked();
});

test('an invalid number is explained beside its field and leaves Text off', async ({
  account,
  page,
  phone,
}) => {
  await subscribeToAlerts(account, ['email']);
  await openJobs(phone, account);
  await page.getByRole('checkbox', { name: 'Text' }).click();
  await submitPhoneNumber(page, '212 555-0100');

  await expect(page.getByRole('dialog')).toContainText('Enter a Canadian number');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'Text' })).not.toBeChecked();
});

test('Text is unavailable when the server has no gateway', async ({ account, page, phone }) => {
  const json = { subscribed: true, channels: ['email'], isSmsAvailable: false };
  await page.route('**/subscription', (route) => fulfillJson(route, json));
  await openJobs(phone, account);

  await expect(page.getByRole('checkbox', { name: 'Text' })).toBeDisabled();
  await expect(page.getByText('Texts aren’t available right now.')).toBeVisible();
});

test('blocked notifications show a banner that leads to the settings', async ({
  account,
  page,
  phone,
}) => {
  await subscribeToAlerts(account, ['email']);
  await phone.setPermissions({ notifications: 'blocked' });
  await openJobs(phone, account);
  await page.getByRole('checkbox', { name: 'In app' }).click();
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await expect.poll(async () => (await phone.getDevState()).openedUrls).toEqual(['app-settings:']);

  await phone.setPermissions({ notifications: 'granted' });
  await expect(page.getByText('Notifications are off, so this phone')).toBeHidden();
});
