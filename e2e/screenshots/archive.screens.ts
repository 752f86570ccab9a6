import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';
import { failReads, holdReads, waitForSkeleton } from '../support/readFaults';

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

test('an opened year that is loading or failed', async ({ phone, page, server }) => {
  await phone.signIn(await server.getDemoAccount());
  await openDrawerScreen(page, 'Archive');
  const years = page.getByRole('button', { name: /^20\d\d/ });
  await years.first().waitFor();

  const releaseReads = await holdReads(page);
  await years.first().click();
  await waitForSkeleton(page);
  await captureScreen(phone, 'archive/year-loading');
  await years.first().click();
  await releaseReads();

  await failReads(page);
  await years.nth(1).click();
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(phone, 'archive/year-error');
});
