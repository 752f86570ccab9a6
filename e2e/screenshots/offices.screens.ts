import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';
import { createEmailAddress } from '../support/TestServer';

test('nearest office', async ({ account, phone, page }) => {
  await phone.setPermissions({ location: 'denied' });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Nearest office');
  await page.getByText('Montréal office').waitFor();
  await captureScreen(phone, 'offices/denied');

  await phone.setPosition({ lat: 46.2, lng: -72.7 });
  await phone.setPermissions({ location: 'granted' });
  await page.getByRole('heading', { name: /Mauricie/ }).waitFor();
  await captureScreen(phone, 'offices/filled', { variants: true });

  await phone.setOffline(true);
  await captureScreen(phone, 'offices/offline', { height: 1400 });
});

test('nearest office without a position or a home', async ({ phone, page, server }) => {
  const account = await server.signIn(createEmailAddress());
  await account.request('PATCH', '/profile', { trade: 'electrician' });
  await phone.setPermissions({ location: 'blocked' });
  await phone.signIn(account);
  await openDrawerScreen(page, 'Nearest office');
  await page.getByText('Where are you?').waitFor();
  await captureScreen(phone, 'offices/empty');
});
