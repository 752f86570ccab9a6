import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { LIMITS } from '@/lib/domain/limits';

import { rootDirectory } from '../scripts/paths';
import type { Account } from './support/Account';
import { test } from './support/fixtures';
import { chooseImportFile, listDeclaredHours, openCheck, seedWorkdays } from './support/hoursCheck';
import { getButton, getButtonContaining } from './support/locators';
import type { Phone } from './support/Phone';

const EMPLOYER = 'Construction Boréal';
const HEADER = 'period,employer,hours\n';

// Each file holds 150.5 h and 80 h for EMPLOYER, and 12.75 h for Pavage Été.
const STATEMENT_FILES = {
  'Windows-1252 with semicolons': Buffer.from(
    `Période;Employeur;Heures\r\n2026-03;${EMPLOYER};150,5\r\n2026-04;${EMPLOYER};80\r\n2026-04;Pavage Été;12,75\r\n`,
    'latin1',
  ),
  'an Excel workbook with date cells': readFileSync(
    path.join(rootDirectory, 'testdata/statement.xlsx'),
  ),
  'tabs and one line per sector': [
    'Month\tEmployer\tSector\tHours',
    `March 2026\t${EMPLOYER}\tCommercial\t100`,
    'March 2026\tCONSTRUCTION BORÉAL INC.\tIndustrial\t50.5',
    `2026-04-25\t${EMPLOYER}\tCommercial\t80`,
    '2026/04\tPavage Été\tCivil\t12.75',
  ].join('\n'),
  'a title, blank lines and a total': [
    '\uFEFFMes heures;;',
    ';;',
    'EMPLOYEUR; Mois ;Heures déclarées',
    `${EMPLOYER};mars 2026;150,5 h`,
    '',
    `${EMPLOYER};avril 2026;80 h`,
    'Pavage Été;04/2026;12:45',
    'Total;;243,25 h',
  ].join('\r\n'),
};

async function openImport(phone: Phone, account: Account) {
  await openCheck(phone, account, '2026-06-20T18:00');
  await getButton(phone.page, 'Import declared hours').click();
}

test('files of each supported format give the same declarations', async ({
  account,
  phone,
  page,
}) => {
  await openImport(phone, account);
  await chooseImportFile(
    phone,
    `${HEADER}2026-03,${EMPLOYER},150.5\n2026-04,${EMPLOYER},80\n2026-04,Pavage Été,12.75`,
  );
  await getButton(page, 'Import 3 figures').click();
  await expect(getButtonContaining(page, 'April 2026')).toBeVisible();
  await expect
    .poll(() => listDeclaredHours(account))
    .toEqual([`2026-03 ${EMPLOYER} 150.5`, `2026-04 ${EMPLOYER} 80`, '2026-04 Pavage Été 12.75']);

  await getButton(page, 'Import declared hours').click();
  for (const [description, content] of Object.entries(STATEMENT_FILES)) {
    await chooseImportFile(phone, content, `${description}.csv`);
    await expect(page.getByText(`${description}.csv`)).toBeVisible();
    await expect(page.getByText('Everything here is already saved.')).toBeVisible();
    await expect(page.getByText('Unchanged')).toHaveCount(3);
  }
});

test('the preview shows replacements and invalid lines, and imports the rest', async ({
  account,
  phone,
  page,
}) => {
  await account.seedDeclaredHours({ period: '2026-03', employer: EMPLOYER, hours: 140 });
  await openImport(phone, account);
  const lines = [
    `2026-03,${EMPLOYER},150`,
    `01/02/2026,${EMPLOYER},8`,
    `2026-05,${EMPLOYER},700`,
    `2026-05,${EMPLOYER},50`,
  ];

  await chooseImportFile(phone, HEADER + lines.join('\n'));

  await expect(page.getByText('Replaces 140 h')).toBeVisible();
  await expect(page.getByText('Line 3: “01/02/2026”').locator('..')).toContainText(
    'two different months',
  );
  await expect(page.getByText('Lines 4, 5').locator('..')).toContainText('adds up to 750 h');
  expect(await listDeclaredHours(account)).toEqual([`2026-03 ${EMPLOYER} 140`]);
  await getButton(page, 'Import 1 figure').click();
  await expect.poll(() => listDeclaredHours(account)).toEqual([`2026-03 ${EMPLOYER} 150`]);
});

test('an alias is remembered by a later import', async ({ account, phone, page }) => {
  await seedWorkdays(account, await account.seedSite(), '2026-05-04', 5);
  await openImport(phone, account);
  await chooseImportFile(phone, `${HEADER}2026-03,9123-4567 Québec inc.,0`);
  await getButtonContaining(page, 'Same employer as…').click();
  await page.getByRole('radio', { name: EMPLOYER }).click();
  await expect(page.getByText('On the statement: 9123-4567 Québec inc.')).toBeVisible();
  await getButton(page, 'Import 1 figure').click();

  await getButton(page, 'Import declared hours').click();
  await chooseImportFile(phone, `${HEADER}2026-05,9123 4567 QUEBEC,32`);
  await getButton(page, 'Import 1 figure').click();

  await expect(getButtonContaining(page, EMPLOYER)).toContainText('Logged 40 h · Declared 32 h');
});

test('an import asks which dates its figures cover', async ({ account, phone, page }) => {
  await seedWorkdays(account, await account.seedSite(), '2026-04-20', 7);
  await openImport(phone, account);
  await chooseImportFile(phone, `${HEADER}2026-04,${EMPLOYER},56`);

  await getButton(page, 'Import 1 figure').click();
  await page.getByRole('radio', { name: 'Apr 1 – 30 · 56 h logged' }).click();

  await expect(page.getByText('The hours match')).toBeVisible();
});

test('invalid files are rejected with their cause, an oversized one without an upload', async ({
  account,
  phone,
  page,
}) => {
  let uploadCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/declared-hours/preview')) uploadCount++;
  });
  await openImport(phone, account);

  await chooseImportFile(phone, Buffer.alloc(LIMITS.importBytes + 1, 'a'));
  await expect(page.getByText('hours.csv wasn’t imported. It’s over 2 MB.')).toBeVisible();
  expect(uploadCount).toBe(0);
  await chooseImportFile(phone, 'a,b,c\n1,2,3');
  await expect(page.getByText('The file needs columns named')).toBeVisible();
  await chooseImportFile(phone, HEADER);
  await expect(page.getByText('It has a header but no lines.')).toBeVisible();
});

test('no file can be chosen offline', async ({ account, phone, page }) => {
  await openImport(phone, account);

  await phone.setOffline(true);

  await expect(page.getByText('Reading a file needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Choose a file')).toBeDisabled();
});

test('a 10,000-row file is previewed and imported', async ({ account, phone, page }) => {
  const lines = Array.from({ length: 10_000 }, (_, index) => {
    return `${2016 + (index % 10)}-05,Employer ${Math.floor(index / 1000)},1.25`;
  });
  await openImport(phone, account);

  await chooseImportFile(phone, HEADER + lines.join('\n'));
  await expect(page.getByText('100 lines added up').first()).toBeVisible();
  await getButton(page, 'Import 100 figures').click();

  await expect(page.getByRole('group', { name: 'They declared, 1,250 h' })).toBeVisible();
});

for (const { locale, label, fileName, line } of [
  { locale: 'en', label: 'Get the template', fileName: 'declared-hours.csv', line: 'May-26,A,7.5' },
  {
    locale: 'fr',
    label: 'Obtenir le modèle',
    fileName: 'heures-declarees.csv',
    line: '2026-05;A;7,5',
  },
] as const) {
  test(`the ${locale} template imports once filled`, async ({ account, phone, page }) => {
    await openImport(phone, account);
    await phone.setPreferences({ locale });
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, label).click(),
    ]);
    await phone.setPreferences({ locale: 'en' });

    await chooseImportFile(phone, (await readFile(await download.path(), 'utf8')) + line);
    await getButton(page, 'Import 1 figure').click();

    expect(download.suggestedFilename()).toBe(fileName);
    await expect.poll(() => listDeclaredHours(account)).toEqual(['2026-05 A 7.5']);
  });
}
