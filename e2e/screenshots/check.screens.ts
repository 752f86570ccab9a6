import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openCheck, saveFigure, seedWorkdays } from '../support/hoursCheck';
import { getButton, getButtonContaining } from '../support/locators';

const EMPLOYER = 'Coffrages Boréal';

test('hours check with a difference', async ({ phone, page, server }) => {
  const account = await server.createAccount({ hourlyRateCents: 4700, periodBasis: 'regulator' });
  const site = await account.seedSite({ name: 'Tour du Canal', employer: EMPLOYER });
  const schoolSite = await account.seedSite({ employer: EMPLOYER, sector: 'institutional' });
  const roofingSite = await account.seedSite({ employer: 'Toitures Méridien' });
  await seedWorkdays(account, site, '2026-02-02', 15);
  await seedWorkdays(account, site, '2026-03-02', 18);
  await seedWorkdays(account, site, '2026-04-06', 12);
  await seedWorkdays(account, site, '2026-05-04', 15);
  await seedWorkdays(account, schoolSite, '2026-05-25', 5);
  await account.seedEntry(roofingSite, { date: '2026-05-09' });
  await account.seedEntry(roofingSite, { date: '2026-05-16' });
  await account.seedDeclaredHours({ period: '2026-02', employer: EMPLOYER, hours: 120 });
  await account.seedDeclaredHours({ period: '2026-03', employer: EMPLOYER, hours: 130 });
  await account.seedDeclaredHours({ period: '2026-05', employer: EMPLOYER, hours: 152 });
  await account.seedDeclaredHours({ period: '2026-05', employer: roofingSite.employer, hours: 16 });
  await openCheck(phone, account, '2026-06-20T18:00');
  await getButtonContaining(page, EMPLOYER).waitFor();
  await captureScreen(phone, 'check/difference', { variants: true });

  await getButton(page, 'Enter declared hours').click();
  await getButton(page, 'Add another employer').click();
  await captureScreen(phone, 'check/form', { variants: true });
  await getButton(page, 'Close').click();

  await getButtonContaining(page, 'change dates').click();
  await page.getByRole('radio', { name: 'Calendar month' }).waitFor();
  await captureScreen(phone, 'check/periods', { variants: true });
  await getButton(page, 'Close').click();

  await getButtonContaining(page, EMPLOYER).click();
  await page.getByText('Running difference', { exact: true }).waitFor();
  await captureScreen(phone, 'check/employer', { variants: true, height: 2100 });
  await phone.setOffline(true);
  await page.getByText('You’re offline').filter({ visible: true }).waitFor();
  await captureScreen(phone, 'check/employer-offline');
  await phone.setOffline(false);
  await getButton(page, 'Mark as settled').click();
  await getButton(page, 'Mark as not settled').waitFor();
  await captureScreen(phone, 'check/employer-settled');
  await page.getByText('It comes back if').waitFor({ state: 'hidden' });
  await getButton(page, 'Next period').click();
  await getButton(page, 'Enter declared hours').waitFor();
  await captureScreen(phone, 'check/employer-empty');
});

test('hours check before a figure, and its questions', async ({ account, phone, page }) => {
  await openCheck(phone, account, '2026-05-05T18:00');
  await page.getByText('No hours in this period').waitFor();
  await captureScreen(phone, 'check/empty');

  const site = await account.seedSite({ employer: EMPLOYER });
  await seedWorkdays(account, site, '2026-03-30', 10);
  await phone.synchronize();
  await getButton(page, 'Previous period').click();
  await getButtonContaining(page, EMPLOYER).waitFor();
  await captureScreen(phone, 'check/no-figure', { variants: true });

  await getButton(page, 'Enter declared hours').click();
  await saveFigure(page, EMPLOYER, '800');
  await page.getByText('This number is too high').waitFor();
  await captureScreen(phone, 'check/form-invalid');
  await saveFigure(page, EMPLOYER, '80');
  await page.getByRole('radio', { name: 'Calendar month' }).waitFor();
  await captureScreen(phone, 'check/basis-question', { variants: true });
  await page.getByRole('radio', { name: 'CCQ month' }).click();
  await page.getByText('Which dates does this figure cover?').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'check/matches');
});

test('hours check with every notice', async ({ account, phone, page }) => {
  const longName = 'Les Entreprises de coffrage du Vieux-Port '.repeat(5).slice(0, 200);
  const site = await account.seedSite({ employer: longName });
  await seedWorkdays(account, site, '2026-03-30', 3);
  await account.seedEntry(site, { date: '2026-04-01' });
  await account.seedEntry(await account.seedSite(), { date: '2026-04-14' });
  await account.seedDeclaredHours({ period: '2026-04', employer: longName, hours: 0 });
  await account.seedDeclaredHours({ period: '2026-04', employer: '9123-4567 Québec', hours: 24 });
  await openCheck(phone, account, '2026-05-05T18:00');
  await phone.setOffline(true);
  await getButton(page, 'Same employer as…').waitFor();
  await captureScreen(phone, 'check/notices', { variants: true, height: 1800 });

  await getButton(page, 'Same employer as…').click();
  await captureScreen(phone, 'check/alias', { variants: true });
  await page.getByRole('radio', { name: 'Construction Boréal' }).click();
  await getButtonContaining(page, 'Logged 8 h · Declared 24 h').waitFor();
  await getButton(page, 'Enter declared hours').click();
  await captureScreen(phone, 'check/form-long-name');
  await getButton(page, 'Close').click();
  await getButtonContaining(page, 'Construction Boréal').click();
  await page.getByText('Other names on statements').waitFor();
  await captureScreen(phone, 'check/employer-alias', { variants: true, height: 1800 });
});
