import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openSite } from '../support/sites';

test('sites', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Sites' }).click();
  await page.getByText('Add your first site').waitFor();
  await captureScreen(phone, 'sites/empty');

  await account.seedSite({ name: 'Usine Rive-Nord', sector: 'industrial', archived: true });
  await account.seedSite({ name: 'Résidence du Vieux-Port '.repeat(8).trim(), isDriven: false });
  await account.seedSite({ name: 'École du Lac', employer: 'Toitures Méridien', oneWayKm: 92.4 });
  await account.seedSite({ name: 'Tour du Canal', employer: 'Coffrages Boréal' });
  await phone.synchronize();
  await page.getByText('Tour du Canal').waitFor();
  await captureScreen(phone, 'sites/filled', { variants: true });

  await openSite(page, 'Tour du Canal');
  await captureScreen(phone, 'sites/editor', { variants: true, height: 1400 });
  await page.getByRole('textbox', { name: 'Employer' }).fill('Coffrage Boréal');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('I’m fixing the name').waitFor();
  await captureScreen(phone, 'sites/employer-change');
});

test('a new site with location denied', async ({ account, phone, page }) => {
  await phone.setPermissions({ location: 'blocked' });
  await phone.signIn(account);
  await openSite(page, 'New site');
  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByText('Location is off').waitFor();
  await captureScreen(phone, 'sites/editor-denied', { height: 1400 });
});

test('a new site offline', async ({ account, phone, page }) => {
  await account.seedSite();
  await phone.signIn(account);
  await phone.setOffline(true);
  await openSite(page, 'New site');
  await page.getByRole('textbox', { name: /^Address/ }).fill('Laval');
  await page.getByText('Address search can’t be reached').waitFor();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(phone, 'sites/editor-errors', { height: 1400 });
});
