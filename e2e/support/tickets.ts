import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Account } from './Account';
import { openBackOffice } from './backOffice';
import type { TestServer } from './TestServer';

export async function seedTicket(
  account: Account,
  subject: string,
  body: string,
  diagnosticLog?: string,
): Promise<void> {
  await account.request('POST', '/support/tickets', {
    id: randomUUID(),
    subject,
    body,
    diagnosticLog,
  });
}

export async function fillTicket(page: Page, subject: string, body: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
}

/** Signs `page` in to the back office and opens the ticket. */
export async function openBackOfficeTicket(page: Page, server: TestServer, subject: string) {
  await openBackOffice(page, server);
  await page.getByRole('link', { name: subject }).click();
}

export async function answerTicket(page: Page, answer: string): Promise<void> {
  await page.getByLabel('Answer').fill(answer);
  await page.getByRole('button', { name: 'Send answer' }).click();
  await expect(page.getByRole('status')).toContainText('Answer saved');
}

export async function closeTicket(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close ticket' }).click();
  await expect(page.getByRole('status')).toHaveText('Ticket closed.');
}
