import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { listDeclaredHours, openCheck, saveFigure, seedWorkdays } from './support/hoursCheck';
import { getButton, getButtonContaining, getVisibleText } from './support/locators';

const EMPLOYER = 'Construction Boréal';
const MISSING_EIGHT_HOURS = '−8 h, missing from the employer’s report';
const DANGER_COLOR = 'rgb(185, 28, 28)';

async function enterDeclaredHours(page: Page, employer: string, hours: string) {
  await getButton(page, 'Enter declared hours').click();
  await saveFigure(page, employer, hours);
}

// Regulator period 2026-04 is March 29 to April 25. Each log has 160 h on the basis under test.
for (const { basis, startDate, option, otherOption, otherResult } of [
  {
    basis: 'regulator',
    startDate: '2026-03-30',
    option: 'Mar 29 – Apr 25 · 160 h logged',
    otherOption: 'Apr 1 – 30 · 144 h logged',
    otherResult: '+8 h, more than you logged',
  },
  {
    basis: 'calendar',
    startDate: '2026-04-06',
    option: 'Apr 1 – 30 · 160 h logged',
    otherOption: 'Mar 29 – Apr 25 · 128 h logged',
    otherResult: '+24 h, more than you logged',
  },
]) {
  test(`acceptance check 5: 160 h logged and 152 h declared is −8 h in red, ${basis} basis`, async ({
    account,
    phone,
    page,
  }) => {
    const site = await account.seedSite();
    await seedWorkdays(account, site, startDate, 19);
    await account.seedEntry(site, { date: basis === 'regulator' ? '2026-04-24' : '2026-04-03' });
    await openCheck(phone, account, '2026-05-20T18:00');

    await enterDeclaredHours(page, EMPLOYER, '152');
    const question = page.getByRole('dialog', { name: 'Which dates does this figure cover?' });
    await expect(question.getByRole('radio', { name: otherOption })).toBeVisible();
    await question.getByRole('radio', { name: option }).click();

    await expect(getVisibleText(page, MISSING_EIGHT_HOURS)).toHaveCSS('color', DANGER_COLOR);
    await expect(getVisibleText(page, '−8 h').first()).toHaveCSS('color', DANGER_COLOR);
    await expect(page.getByRole('group', { name: 'You logged, 160 h' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'They declared, 152 h' })).toBeVisible();
    await expect
      .poll(() => account.request('GET', '/hours-check?period=2026-04'))
      .toMatchObject({ employers: [{ loggedHours: 160, differenceHours: 8 }] });

    await getButtonContaining(page, 'change dates').click();
    await page.getByRole('radio', { name: otherOption }).click();
    await expect(getVisibleText(page, otherResult)).toBeVisible();
  });
}

test('offline, a figure is entered, changed and removed, and syncs later', async ({
  account,
  phone,
  page,
}) => {
  await seedWorkdays(account, await account.seedSite(), '2026-05-04', 5);
  await openCheck(phone, account, '2026-06-10T18:00');
  await phone.setOffline(true);
  await expect(getButtonContaining(page, EMPLOYER)).toContainText('Their report is due by June 15');
  await expect(page.getByText('Employers have until June 15')).toBeVisible();

  await enterDeclaredHours(page, EMPLOYER, '0');
  await expect(getVisibleText(page, 'Not declared')).toHaveCSS('color', DANGER_COLOR);

  await getButton(page, 'Enter declared hours').click();
  await getButtonContaining(page, 'Remove the figure').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'No figure')).toBeVisible();

  await enterDeclaredHours(page, EMPLOYER, '745');
  await expect(page.getByText('This number is too high')).toBeVisible();
  await saveFigure(page, EMPLOYER, '40,0');
  await expect(page.getByText('The hours match')).toBeVisible();

  await phone.setOffline(false);
  await expect.poll(() => listDeclaredHours(account)).toEqual([`2026-05 ${EMPLOYER} 40`]);
});

test('differences of two employers do not cancel out, in hours or in the estimate', async ({
  phone,
  page,
  server,
}) => {
  const account = await server.createAccount({ hourlyRateCents: 4700 });
  await seedWorkdays(account, await account.seedSite(), '2026-05-04', 2);
  await seedWorkdays(account, await account.seedSite({ employer: 'Toitures' }), '2026-05-11', 1);
  await seedWorkdays(account, await account.seedSite({ employer: 'Pavage' }), '2026-05-18', 3);
  await openCheck(phone, account, '2026-06-20T18:00');

  await getButton(page, 'Enter declared hours').click();
  await page.getByRole('textbox', { name: 'Toitures' }).fill('16');
  await saveFigure(page, EMPLOYER, '8');

  await expect(getButtonContaining(page, EMPLOYER)).toContainText(MISSING_EIGHT_HOURS);
  await expect(getButtonContaining(page, 'Toitures')).toContainText('+8 h, more than you logged');
  await expect(getButtonContaining(page, 'Pavage')).toContainText('No figure');
  await expect(getVisibleText(page, '−8 h')).toHaveCount(2);
  await expect(page.getByText('Estimate: about $376 at your hourly rate')).toBeVisible();
  await expect(page.getByText('Confirm your deadline with the CCQ')).toBeVisible();
});

test('Home shows a difference until it is settled, and again when that is undone', async ({
  account,
  phone,
  page,
}) => {
  const site = await account.seedSite();
  await seedWorkdays(account, site, '2026-03-09', 5);
  await seedWorkdays(account, site, '2026-05-04', 5);
  await account.seedDeclaredHours({ period: '2026-03', employer: EMPLOYER, hours: 32 });
  await phone.setClock('2026-06-20T18:00');
  await phone.signIn(account);
  const homeAlert = getButtonContaining(page, '8 h missing in March');

  async function toggleSettled(label: string) {
    await getButtonContaining(page, EMPLOYER).click();
    await getButton(page, label).click();
    await expect(getButton(page, label)).toBeHidden();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(getButton(page, 'Punch in')).toBeVisible();
  }

  await homeAlert.click();
  await expect(getButtonContaining(page, 'March 2026')).toBeVisible();
  await toggleSettled('Mark as settled');
  await expect(homeAlert).toBeHidden();

  await page.getByRole('tab', { name: 'Check' }).click();
  await expect(getButtonContaining(page, EMPLOYER)).toContainText('Settled');
  await toggleSettled('Mark as not settled');
  await expect(homeAlert).toBeVisible();
});

test('an employer shows its days, sectors and running difference', async ({
  account,
  phone,
  page,
}) => {
  const site = await account.seedSite();
  await seedWorkdays(account, site, '2026-03-09', 5);
  await seedWorkdays(account, site, '2026-04-13', 5);
  await seedWorkdays(account, site, '2026-05-04', 5);
  const residentialSite = await account.seedSite({ name: 'Maison du Lac', sector: 'residential' });
  await account.seedEntry(residentialSite, { date: '2026-05-11', end: '13:00' });
  await account.seedDeclaredHours({ period: '2026-03', employer: EMPLOYER, hours: 30 });
  await account.seedDeclaredHours({ period: '2026-05', employer: EMPLOYER, hours: 48 });
  await openCheck(phone, account, '2026-06-20T18:00');

  await getButtonContaining(page, EMPLOYER).click();
  await getButton(page, 'Show all 6 entries').click();

  await expect(getButtonContaining(page, 'Mon May 11')).toContainText(
    '07:00 – 13:00 · Maison du Lac',
  );
  await expect(getVisibleText(page, 'Residential').locator('..')).toContainText('6 h');
  await expect(getVisibleText(page, 'Running difference').locator('..')).toContainText(
    MISSING_EIGHT_HOURS,
  );
  await getButtonContaining(page, 'April 2026').click();
  await expect(getButtonContaining(page, 'Mon Apr 13')).toBeVisible();
});

test('a figure for an employer with no logged hours is moved by an alias, and back by its removal', async ({
  account,
  phone,
  page,
}) => {
  const numberedCompany = '9123-4567 Québec inc.';
  await seedWorkdays(account, await account.seedSite(), '2026-05-04', 5);
  await openCheck(phone, account, '2026-06-20T18:00');

  await getButton(page, 'Enter declared hours').click();
  await getButton(page, 'Add another employer').click();
  await page.getByRole('textbox', { name: 'Employer on the statement' }).fill(numberedCompany);
  await saveFigure(page, 'Declared hours', '32');
  await expect(getButtonContaining(page, numberedCompany)).toContainText(
    'Logged 0 h · Declared 32 h',
  );

  await getButtonContaining(page, numberedCompany).click();
  await expect(page.getByRole('heading', { name: numberedCompany })).toBeVisible();
  await getButton(page, 'Same employer as…').click();
  await page.getByRole('radio', { name: EMPLOYER }).click();
  await expect(page.getByRole('heading', { name: EMPLOYER })).toBeVisible();
  await expect(getButtonContaining(page, 'Logged 40 h · Declared 32 h')).toContainText(
    MISSING_EIGHT_HOURS,
  );
  await expect.poll(() => listDeclaredHours(account)).toEqual([`2026-05 ${EMPLOYER} 32`]);

  await getButton(page, `Separate ${numberedCompany}`).click();
  await getButton(page, /^Separate$/).click();
  await expect.poll(() => listDeclaredHours(account)).toEqual([`2026-05 ${numberedCompany} 32`]);
});

test('the current period is marked as running and is the last', async ({
  account,
  phone,
  page,
}) => {
  await account.seedEntry(await account.seedSite(), { date: '2026-06-09' });
  await openCheck(phone, account, '2026-06-10T18:00');

  await expect(page.getByText('This period runs until June 27')).toBeVisible();
  await expect(getButton(page, 'Next period')).toBeDisabled();
});

test('the overlap notice opens the week to fix', async ({ account, phone, page }) => {
  const site = await account.seedSite();
  await account.seedEntry(site, { date: '2026-06-09' });
  await account.seedEntry(site, { date: '2026-06-09' });
  await openCheck(phone, account, '2026-06-10T18:00');

  await expect(page.getByText('2 entries overlap or have two versions')).toBeVisible();
  await getButtonContaining(page, 'Fix June 9').click();
  await expect(page.getByRole('tab', { name: 'Week', selected: true })).toBeVisible();
});

test('a past year’s period is opened from the month grid and accepts declared hours', async ({
  account,
  phone,
  page,
}) => {
  await seedWorkdays(account, await account.seedSite(), '2025-03-10', 2);
  await openCheck(phone, account, '2026-06-20T18:00');
  await expect(page.getByText('No hours in this period')).toBeVisible();

  await getButtonContaining(page, 'change dates').click();
  await getButton(page, 'Previous year').click();
  await page.getByRole('radio', { name: 'March 2025' }).click();
  await expect(getButtonContaining(page, EMPLOYER)).toContainText('Logged 16 h');
  await enterDeclaredHours(page, EMPLOYER, '8');

  await expect(getButtonContaining(page, EMPLOYER)).toContainText(MISSING_EIGHT_HOURS);
});

test('closing the sheet with unsaved hours requires a confirmation', async ({
  account,
  phone,
  page,
}) => {
  await seedWorkdays(account, await account.seedSite(), '2026-05-04', 1);
  await openCheck(phone, account, '2026-06-20T18:00');
  await getButton(page, 'Enter declared hours').click();
  await page.getByRole('textbox', { name: EMPLOYER }).fill('8');
  await getButton(page.getByRole('dialog', { name: 'Declared hours' }), 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: EMPLOYER })).toHaveValue('8');
});
