import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { requestCode } from '../support/signIn';
import { createEmailAddress } from '../support/TestServer';

test('sign-in', async ({ phone, page }) => {
  await page.getByText('Sign in or sign up').waitFor();
  await captureScreen(phone, 'auth/email', { variants: true });

  await phone.setOffline(true);
  await requestCode(page, 'worker@example.com');
  await page.getByText('Aplomb can’t be reached').waitFor();
  await captureScreen(phone, 'auth/offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('481');
  await captureScreen(phone, 'auth/code', { variants: true });

  await page.getByRole('textbox', { name: '6-digit code' }).fill('481000');
  await page.getByText('That’s not the right code').waitFor();
  await captureScreen(phone, 'auth/wrong-code');
});

test('first sync and signing in again', async ({ account, phone, page }) => {
  await page.route('**/changes*', (route) => route.abort());
  await phone.signIn(account).catch(() => undefined);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(phone, 'auth/first-sync-error');

  await page.unrouteAll();
  await phone.synchronize();
  await account.request('DELETE', '/auth/other-sessions');
  await phone.launch();
  await page.getByRole('button', { name: 'Get a new code' }).click();
  await page.getByRole('heading', { name: 'Sign in again' }).waitFor();
  await captureScreen(phone, 'auth/again', { variants: true });
});

test('profile setup', async ({ phone, page }) => {
  await phone.signIn({ email: createEmailAddress() });
  await page.getByText('What you do').waitFor();
  await captureScreen(phone, 'profile/setup', { variants: true });

  await page.getByRole('button', { name: /^Trade/ }).click();
  await page.getByRole('radio', { name: 'Electrician' }).waitFor();
  await captureScreen(phone, 'profile/trades');
  await page.getByRole('radio', { name: 'Electrician' }).click();

  await phone.setPermissions({ location: 'denied' });
  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByRole('textbox', { name: 'Home address' }).fill('Saint-J');
  await page
    .getByRole('button', { name: /^Saint-J/ })
    .first()
    .waitFor();
  await page.getByRole('button', { name: 'Start my log' }).click();
  await captureScreen(phone, 'profile/setup-errors', { height: 1700 });
});
