import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { punchIn, punchOut } from '../support/punch';
import { failReads } from '../support/readFaults';

test('home and the punch flow', async ({ account, phone, page }) => {
  const site = await account.seedSite({ name: 'Tour du Canal', oneWayKm: 31 });
  await account.seedSite({ name: 'École du Lac', employer: 'Toitures Méridien', lat: 46 });
  const day = { breakMin: 30, km: 62, regularHours: 8 };
  await account.seedEntry(site, { ...day, date: '2027-03-08', end: '16:30', overtimeHours: 1 });
  await account.seedEntry(site, { ...day, date: '2027-03-09', end: '15:30' });
  await account.seedEntry(site, { ...day, date: '2027-03-10', end: '17:30', overtimeHours: 2 });
  await account.seedEntry(site, { date: '2027-02-10' });
  await account.seedDeclaredHours({ period: '2027-02', employer: site.employer, hours: 0 });
  await phone.setPermissions({ notifications: 'granted' });
  await phone.setClock('2027-03-11T07:00');
  await phone.signIn(account);
  await page.getByText('Yesterday').waitFor();
  await captureScreen(phone, 'home/filled', { variants: true });

  await page.getByRole('button', { name: 'Punch in' }).click();
  await page.getByText('Which site?').waitFor();
  await captureScreen(phone, 'home/site-picker', { variants: true });
  await page.getByRole('radio', { name: 'Tour du Canal' }).click();
  await page.getByText('On site').waitFor();
  await phone.setClock('2027-03-11T13:42:18');
  await page.getByText('6:42:18').waitFor();
  await captureScreen(phone, 'home/punched-in', { variants: true });

  await phone.setClock('2027-03-11T16:30');
  await punchOut(page);
  await page.getByRole('radio', { name: '30' }).click();
  await page.getByText('Save 9 h').waitFor();
  await captureScreen(phone, 'home/punch-out', { variants: true });

  await page.getByRole('button', { name: 'Save 9 h' }).click();
  await page.getByText('9 h saved').waitFor();
  await page.getByRole('tab', { name: 'Week' }).click();
  await page.getByText('9 h saved').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'week/filled');
});

test('home with a pin offer and a second phone punched in', async ({
  account,
  phone,
  page,
  createPhone,
}) => {
  await account.seedSite({ positionPrecision: 'town' });
  const secondPhone = await createPhone();
  await secondPhone.signIn(account);
  await phone.signIn(account);
  await phone.setOffline(true);
  await punchIn(page);
  await page.getByRole('button', { name: 'Pin it here' }).waitFor();
  await captureScreen(phone, 'home/pin-offer', { height: 1100 });

  await punchIn(secondPhone.page);
  await secondPhone.synchronize();
  await phone.setOffline(false);
  await page.getByText('punched in on two phones').waitFor();
  await captureScreen(phone, 'home/two-phones');
});

test('home when empty, offline, denied and forgotten', async ({ account, phone, page }) => {
  await account.seedSite({ name: 'Complexe résidentiel du Vieux-Port '.repeat(5).trim() });
  await phone.setClock('2027-03-11T07:00');
  await phone.signIn(account);
  await page.getByText('Not punched in').waitFor();
  await captureScreen(phone, 'home/empty');

  await phone.setPermissions({ location: 'denied' });
  await phone.setOffline(true);
  await punchIn(page, 'Complexe');
  await page.getByRole('button', { name: 'Break' }).click();
  await page.getByText('On break').waitFor();
  await page.mouse.wheel(0, -1000);
  await captureScreen(phone, 'home/offline-denied');

  await phone.setClock('2027-03-12T06:30');
  await page.getByRole('button', { name: 'Save 8 h' }).waitFor();
  await captureScreen(phone, 'home/correction', { variants: true });
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(phone, 'home/correction-postponed');

  await page.getByRole('button', { name: 'Fix this punch' }).click();
  const restoreReads = await failReads(page);
  await page.getByRole('radio', { name: /^30/ }).click();
  await page.getByText('couldn’t be added up').waitFor();
  await captureScreen(phone, 'home/correction-error');
  await restoreReads();
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Save 7.5 h' }).waitFor();
});
