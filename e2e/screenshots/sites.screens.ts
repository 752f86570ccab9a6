import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { LONG_SITE_NAME, openSite } from '../support/sites';

test('sites', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await page.getByRole('tab', { name: 'Sites' }).click();
  await page.getByText('Add your first site').waitFor();
  await captureScreen(phone, 'sites/empty');

  await account.seedSite({ name: 'Usine Rive-Nord', sector: 'industrial', archived: true });
  await account.seedSite({ name: LONG_SITE_NAME, isDriven: false });
  await account.seedSite({ name: 'École du Lac', employer: 'Toitures Méridien', oneWayKm: 92.4 });
  await account.seedSite({ name: 'Tour du Canal', employer: 'Coffrages Boréal' });
  await phone.synchronize();
  await page.getByText('Tour du Canal').waitFor();
  await captureScreen(phone, 'sites/filled', { variants: true });

  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreen(phone, 'sites/archived');
  await page.getByRole('radio', { name: 'Active' }).click();
  await page.getByRole('searchbox').fill('Barrage');
  await captureScreen(phone, 'sites/no-match');
  await getButton(page, 'Clear search').click();

  await openSite(page, 'Tour du Canal');
  await captureScreen(phone, 'sites/editor', { variants: true, height: 1600 });
  await page.getByRole('textbox', { name: 'Employer' }).fill('Coffrage Boréal');
  await getButton(page, 'Save').click();
  await page.getByText('I’m fixing the name').waitFor();
  await captureScreen(phone, 'sites/employer-change', { variants: true });
});

test('a new site found by its address', async ({ account, phone, page }) => {
  await phone.signIn(account);
  await openSite(page, 'New site');
  await page.getByRole('textbox', { name: /^Address/ }).fill('Sherbrooke');
  const suggestion = getButton(page, /^Sherbrooke/).first();
  await suggestion.waitFor();
  await captureScreen(phone, 'sites/editor-suggestions', { height: 1600 });
  await suggestion.click();
  await phone.setPosition('unavailable');
  await getButton(page, 'Use my position').click();
  await page.getByRole('status').waitFor();
  await captureScreen(phone, 'sites/editor-no-position', { height: 1600 });
});

test('a new site with location denied', async ({ account, phone, page }) => {
  await phone.setPermissions({ location: 'blocked' });
  await phone.signIn(account);
  await openSite(page, 'New site');
  await page.getByRole('button', { name: 'Use my position' }).click();
  await page.getByText('Location is off').waitFor();
  await captureScreen(phone, 'sites/editor-denied', { height: 1600 });
});

test('a new site offline', async ({ account, phone, page }) => {
  await account.seedSite();
  await phone.signIn(account);
  await phone.setOffline(true);
  await openSite(page, 'New site');
  await page.getByRole('textbox', { name: /^Address/ }).fill('Laval');
  await page.getByText('Address search can’t be reached').waitFor();
  await getButton(page, 'Save').click();
  await captureScreen(phone, 'sites/editor-errors', { height: 1600 });
});
