import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { holdEdits } from '../support/editFaults';
import { test } from '../support/fixtures';
import { completeProfile } from '../support/signIn';
import { createEmailAddress } from '../support/TestServer';

test('profile setup', async ({ phone, page }) => {
  await phone.signIn({ email: createEmailAddress() });
  await page.getByText('What you do').waitFor();
  await captureScreen(phone, 'profile/setup', { variants: true });

  await page.getByRole('button', { name: /^Trade/ }).click();
  await page.getByRole('radio', { name: 'Electrician' }).waitFor();
  await captureScreen(phone, 'profile/trades', { variants: true });
  await page.getByRole('radio', { name: 'Electrician' }).click();

  await page.getByRole('button', { name: /^Regions/ }).click();
  await page.getByRole('checkbox', { name: 'Estrie' }).click();
  await captureScreen(phone, 'profile/regions', { variants: true });
  await page.getByRole('checkbox', { name: 'Estrie' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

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

test('profile setup offline', async ({ phone, page }) => {
  await phone.signIn({ email: createEmailAddress() });
  await phone.setOffline(true);
  await page.getByRole('textbox', { name: 'Home address' }).fill('Longueuil');
  await page.getByText('Address search can’t be reached').waitFor();
  await captureScreen(phone, 'profile/setup-offline', { height: 1300 });
});

test('profile setup with a failing save', async ({ phone, page }) => {
  await phone.signIn({ email: createEmailAddress() });
  const rejectEdits = await holdEdits(page);
  await completeProfile(page);
  await page.getByRole('button', { name: 'Start my log', disabled: true }).waitFor();
  await captureScreen(phone, 'profile/setup-saving');

  await rejectEdits();
  await page.getByRole('status').waitFor();
  await captureScreen(phone, 'profile/setup-save-error');
});

test('profile with invalid fields', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Settings');
  await page.getByRole('button', { name: /^Profile/ }).click();
  await page.getByRole('textbox', { name: /^Phone/ }).fill('555');
  await page.getByRole('textbox', { name: /^Hourly rate/ }).fill('4x');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen(phone, 'profile/errors');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(phone, 'profile/discard');
});
