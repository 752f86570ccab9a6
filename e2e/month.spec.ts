import { expect } from '@playwright/test';

import { readPdfText } from './support/attachments';
import { test } from './support/fixtures';
import { saveFigure } from './support/hoursCheck';
import type { Phone } from './support/Phone';
import { punchIn, punchOut } from './support/punch';
import { completeProfile, signInWithCode } from './support/signIn';
import { fillSite } from './support/sites';
import { createEmailAddress } from './support/TestServer';

const DAY_SITE = 'Tour du Canal';

const toMayTime = (day: number, time: string) => `2026-05-${String(day).padStart(2, '0')}T${time}`;

async function punchInAtNewSite({ page }: Phone, name: string, employer: string) {
  await page.getByRole('button', { name: 'Punch in' }).click();
  await page.getByRole('button', { name: 'New site' }).click();
  await fillSite(page, name, employer);
  await page.getByRole('button', { name: 'Save and punch in' }).click();
  await page.getByRole('timer').waitFor();
}

async function saveEightHours({ page }: Phone, breakMinutes: string) {
  await page.getByRole('radio', { name: breakMinutes, exact: true }).click();
  await page.getByRole('button', { name: 'Save 8 h' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function finishDay(phone: Phone, day: number) {
  await phone.setClock(toMayTime(day, '15:30'));
  await punchOut(phone.page);
  await saveEightHours(phone, '30');
}

async function workDays(phone: Phone, days: number[]) {
  for (const day of days) {
    await phone.setClock(toMayTime(day, '07:00'));
    await punchIn(phone.page, DAY_SITE);
    await finishDay(phone, day);
  }
}

test('a new user’s month ends in a complaint with every hour counted once', async ({
  phone,
  page,
  server,
  createPhone,
}) => {
  test.slow();
  const email = createEmailAddress();

  await test.step('sign up and work a first week', async () => {
    await phone.setClock(toMayTime(4, '07:00'));
    await signInWithCode(page, server, email);
    await completeProfile(page);
    await punchInAtNewSite(phone, DAY_SITE, 'Coffrages Boréal');
    await finishDay(phone, 4);
    await workDays(phone, [5, 6, 7, 8]);
  });

  await test.step('a night shift for a second employer', async () => {
    await phone.setClock(toMayTime(9, '22:00'));
    await punchInAtNewSite(phone, 'Pont Ouest', 'Toitures Méridien');
    await phone.setClock(toMayTime(10, '06:00'));
    await punchOut(page);
    await saveEightHours(phone, '0');
  });

  await test.step('a forgotten punch', async () => {
    await phone.setClock(toMayTime(11, '07:00'));
    await punchIn(page, DAY_SITE);
    await phone.setClock(toMayTime(12, '06:50'));
    await page.getByRole('button', { name: /^End/ }).click();
    await phone.pickTime('15:30');
    await saveEightHours(phone, '30');
    await workDays(phone, [12, 13, 14]);
  });

  await test.step('three days offline, across a weekend and a relaunch', async () => {
    await phone.setOffline(true);
    await workDays(phone, [15, 18]);
    await phone.launch();
    await workDays(phone, [19]);
    await phone.setOffline(false);
    await workDays(phone, [20, 21, 22]);
    await expect(page.getByText('All backed up')).toBeVisible();
  });

  const newPhone = await createPhone();
  await test.step('a second phone', async () => {
    await newPhone.setClock(toMayTime(24, '18:00'));
    await signInWithCode(newPhone.page, server, email);
    await newPhone.page.getByText('Not punched in').waitFor();
    await workDays(newPhone, [25, 26, 27, 28, 29]);
    await expect(newPhone.page.getByText('All backed up')).toBeVisible();
  });

  await test.step('a short declaration and a complaint, on the first phone', async () => {
    await phone.setClock('2026-06-16T18:00');
    await page.getByRole('tab', { name: 'Check' }).click();
    await page.getByRole('button', { name: 'Enter declared hours' }).click();
    await page.getByRole('textbox', { name: 'Toitures Méridien' }).fill('8');
    await saveFigure(page, 'Coffrages Boréal', '152');
    await page.getByRole('button', { name: 'Prepare complaint PDF' }).click();
    await page.getByRole('textbox', { name: /name/i }).fill('Test Worker');
    await page.getByRole('button', { name: 'Send the PDF' }).click();
  });

  const text = await readPdfText(await server.waitForAttachment(email, '.pdf'));
  expect(text).toContain('Logged by the worker 168 h');
  expect(text).toContain('160 h 152 h −8 h missing from the employer’s report');
  expect(text.match(/Tour du Canal/g)).toHaveLength(20);
});
