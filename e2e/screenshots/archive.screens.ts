import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';

test('an empty archive', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Archive');
  await page.getByText('No past years yet').waitFor();
  await captureScreen(phone, 'archive/empty');
});

test('a filled archive', async ({ phone, page, server }) => {
  await phone.signIn(await server.getDemoAccount());
  await openDrawerScreen(page, 'Archive');
  const latestYear = page.getByRole('button', { name: /^20\d\d/ }).first();
  await latestYear.waitFor();
  await captureScreen(phone, 'archive/years');

  await latestYear.click();
  await page.getByRole('button', { name: /^Dec/ }).first().waitFor();
  await captureScreen(phone, 'archive/filled', { variants: true });

  await page.getByRole('searchbox').fill('aucun');
  await page.getByText('Nothing matches').waitFor();
  await captureScreen(phone, 'archive/no-match');
});
