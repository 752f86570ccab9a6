import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterCode, requestCode } from '../support/signIn';

test('sign-in', async ({ phone, page }) => {
  await page.getByText('Sign in or sign up').waitFor();
  await captureScreen(phone, 'auth/email', { variants: true });

  await requestCode(page, 'worker@example');
  await page.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth/invalid-email');

  await phone.setOffline(true);
  await requestCode(page, 'worker@example.com');
  await page.getByText('Aplomb can’t be reached').waitFor();
  await captureScreen(phone, 'auth/offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await enterCode(page, '481');
  await captureScreen(phone, 'auth/code', { variants: true });

  await enterCode(page, '481000');
  await page.getByText('That’s not the right code').waitFor();
  await captureScreen(phone, 'auth/wrong-code');

  for (const code of ['481001', '481002', '481003', '481004', '481005']) {
    await Promise.all([page.waitForResponse('**/auth/verify'), enterCode(page, code)]);
  }
  await page.getByRole('alert').filter({ hasText: '15' }).waitFor();
  await captureScreen(phone, 'auth/locked');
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
