import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';

test('drawer and settings', async ({ phone, page, server }) => {
  await phone.signIn(await server.getDemoAccount());
  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreen(phone, 'settings/drawer', { variants: true });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByText('Overtime after').waitFor();
  await captureScreen(phone, 'settings/filled', { variants: true, height: 1500 });

  for (const { row, name, height } of [
    { row: /^Profile/, name: 'profile/filled', height: 1800 },
    { row: /^Privacy/, name: 'settings/privacy', height: 1300 },
    { row: /^About/, name: 'settings/about' },
    { row: /^Delete my account/, name: 'settings/deletion' },
  ]) {
    await page.getByRole('button', { name: row }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
    await captureScreen(phone, name, { variants: true, height });
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  // The browser restores a hidden screen's scroll offset without an event.
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -20);
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await captureScreen(phone, 'settings/sign-out');
});

test('account actions', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Settings');
  await page.getByRole('button', { name: /^Sign out my other phones/ }).click();
  await captureScreen(phone, 'settings/sign-out-others');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setOffline(true);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('radio', { name: 'Miles', checked: true }).waitFor();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByText('1 change isn’t backed up').waitFor();
  await captureScreen(phone, 'settings/sign-out-unsent');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Delete my account/ }).click();
  await page.getByText('needs a connection').waitFor();
  await captureScreen(phone, 'settings/deletion-offline');

  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).waitFor();
  await captureScreen(phone, 'settings/deletion-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setOffline(true);
  await page.getByRole('button', { name: /^Download my data/ }).click();
  await page.getByRole('status').getByText('can’t be reached').waitFor();
  await captureScreen(phone, 'settings/download-error');
});
