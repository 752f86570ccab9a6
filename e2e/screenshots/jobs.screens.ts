import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  confirmAvailability,
  publishOffer,
  subscribeAndConfirm,
  subscribeToAlerts,
} from '../support/offers';
import { fulfillJson, fulfillServerError, holdRequests } from '../support/requestFaults';

const LONG_NAME = 'Les Entreprises générales de construction et de rénovation '.repeat(4);

test('job offers', async ({ page, phone, server }) => {
  await phone.setClock('2026-03-11T07:00');
  const regions = ['grand_montreal', 'estrie'];
  const account = await server.createAccount({ regions, phone: '514 555-0142' });
  await subscribeAndConfirm(account, ['sms', 'push']);
  const { id } = await publishOffer(server);
  await account.request('PUT', `/offers/${id}/read`);
  await publishOffer(server, { employer: 'Bâtiments Solstice', startDate: '2026-03-12' });
  await publishOffer(server, {
    employer: 'Charpentes du Fleuve',
    region: 'estrie',
    startDate: '2026-03-16',
  });
  await phone.setClock('2026-03-12T06:30');
  await phone.setPermissions({ notifications: 'granted' });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('button', { name: 'Charpentes du Fleuve' }).waitFor();
  await captureScreen(phone, 'jobs/list', { variants: true });

  await page.getByRole('button', { name: 'Confirm availability' }).click();
  await page.getByText('Confirmed for today · resets').waitFor();
  await publishOffer(server, { employer: LONG_NAME.slice(0, 200), description: '' });
  await phone.emitPushMessages();
  await page.getByText('available until midnight').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'jobs/available', { variants: true, height: 1300 });

  await page.getByRole('button', { name: 'Les Entreprises' }).click();
  await page.getByText('How to apply').waitFor();
  await captureScreen(phone, 'jobs/offer-long-name');
  await page.getByRole('button', { name: 'Back' }).click();

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Charpentes du Fleuve' }).click();
  await page.getByText('The job').waitFor();
  await captureScreen(phone, 'jobs/offer', { variants: true, height: 900 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('switch', { name: 'Job alerts' }).click();
  await page.getByText('messages stop once').waitFor();
  await captureScreen(phone, 'jobs/offline', { height: 1200 });
});

test('job alert setup', async ({ account, page, phone }) => {
  await phone.setPermissions({ notifications: 'blocked' });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('No offers yet').waitFor();
  await captureScreen(phone, 'jobs/empty');

  await page.getByRole('button', { name: 'Confirm availability' }).click();
  await page.getByText('Turn on job alerts?').waitFor();
  // A dialog keeps the language in which it was opened, so its French variant is in English.
  await captureScreen(phone, 'jobs/turn-on-alerts', { variants: true });
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('switch', { name: 'Job alerts' }).click();
  await page.getByText('Turn off to stop').waitFor();
  await captureScreen(phone, 'jobs/notifications-denied');

  await page.getByRole('checkbox', { name: 'Text' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('555-0142');
  await page.getByRole('button', { name: 'Text me offers' }).click();
  await page.getByText('Enter a Canadian number').waitFor();
  await captureScreen(phone, 'jobs/phone', { variants: true });

  await phone.setOffline(true);
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('514 555-0142');
  await page.getByRole('button', { name: 'Text me offers' }).click();
  await page.getByRole('dialog').getByText('can’t be reached').waitFor();
  await captureScreen(phone, 'jobs/phone-offline');
});

test('job alert banners', async ({ page, phone, server }) => {
  const account = await server.createAccount({ regions: [] });
  await subscribeAndConfirm(account, []);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('appear in this list but').waitFor();
  await captureScreen(phone, 'jobs/no-regions-or-channels', { variants: true });

  await account.request('DELETE', '/auth/other-sessions');
  await phone.launch();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('status').getByRole('button', { name: 'Get a new code' }).waitFor();
  await page.getByRole('switch', { name: 'Available for work' }).waitFor();
  await captureScreen(phone, 'jobs/session-expired');
});

test('texts unavailable', async ({ account, page, phone }) => {
  const subscription = { subscribed: true, channels: ['email'], isSmsAvailable: false };
  await page.route('**/subscription', (route) => fulfillJson(route, subscription));
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('Texts aren’t available').waitFor();
  await captureScreen(phone, 'jobs/texts-unavailable');
});

test('texts refused', async ({ page, phone, server }) => {
  const account = await server.createAccount({ phone: '514 555-0143' });
  await subscribeToAlerts(account, ['email']);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('No offers yet').waitFor();
  // The phone keeps its stale copy of the number, so it does not ask for one.
  await page.route('**/changes*', fulfillServerError);
  await account.request('PATCH', '/profile', { phone: '' });
  await page.getByRole('checkbox', { name: 'Text' }).click();
  await page.getByText('Texts are off because').waitFor();
  await captureScreen(phone, 'jobs/texts-refused');
});

test('alerts off while available', async ({ account, page, phone }) => {
  await confirmAvailability(account);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('Job alerts are off').waitFor();
  await captureScreen(phone, 'jobs/alerts-off');
});

test('a failed refresh', async ({ account, page, phone }) => {
  await subscribeToAlerts(account, ['email']);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByText('No offers yet').waitFor();
  await page.route('**/subscription', fulfillServerError);
  await phone.launch();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('status').getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(phone, 'jobs/refresh-error');
});

test('job offers before the first download', async ({ account, page, phone }) => {
  const failRequests = await holdRequests(page, '**/subscription', fulfillServerError);
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, 'jobs/loading');

  failRequests();
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(phone, 'jobs/error');
});
