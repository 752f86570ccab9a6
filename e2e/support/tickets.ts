import { expect, type Page } from '@playwright/test';

import type { TestServer } from './TestServer';

export async function openSupport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Support', exact: true }).click();
}

export async function fillTicket(page: Page, subject: string, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
}

/** Signs `page` in to the back office and opens the ticket. */
export async function openBackOfficeTicket(page: Page, server: TestServer, subject: string) {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Admin token').fill(await server.getAdminToken());
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('link', { name: subject }).click();
}

export async function answerTicket(page: Page, answer: string): Promise<void> {
  await page.getByLabel('Answer').fill(answer);
  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByRole('status')).toContainText('Answer saved');
}
