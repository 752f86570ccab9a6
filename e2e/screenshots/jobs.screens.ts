import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { confirmAvailability, publishOffer, subscribe } from '../support/offers';

const LONG_NAME = 'Les Entreprises générales de construction et de rénovation '.repeat(4);

test('job offers', async ({ page, phone, server }) => {
  await phone.setClock('2026-03-11T07:00');
  const regions = ['grand_montreal', 'estrie'];
  const account = await server.createAccount({ regions, phone: '514 555-0142' });
  await subscribe(account, ['sms', 'push']);
  await confirmAvailability(account);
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
  await captureScreen(phone, 'jobs/turn-on-alerts');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('switch', { name: 'Job alerts' }).click();
  await page.getByText('Turn off to stop').waitFor();
  await captureScreen(phone, 'jobs/notifications-denied');

  await page.getByRole('checkbox', { name: 'Text' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('555-0142');
  await page.getByRole('button', { name: 'Text me offers' }).click();
  await page.getByText('Enter a Canadian number').waitFor();
  await captureScreen(phone, 'jobs/phone', { variants: true });
});

test('job alert banners', async ({ page, phone, server }) => {
  const account = await server.createAccount({ regions: [] });
  await subscribe(account, []);
  await confirmAvailability(account);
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

test('job offers before the first download', async ({ account, page, phone }) => {
  let failRequests = () => {};
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/subscription', async (route) => {
    await failureSignal;
    const json = { code: 'internal_error', message: 'failed' };
    await route.fulfill({ status: 500, json, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(phone, 'jobs/loading');

  failRequests();
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(phone, 'jobs/error');
});
