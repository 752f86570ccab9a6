import { captureScreen } from '../support/captureScreen';
import { openDrawerScreen } from '../support/drawer';
import { test } from '../support/fixtures';
import {
  answerTicket,
  closeTicket,
  fillTicket,
  openBackOfficeTicket,
  seedTicket,
} from '../support/tickets';

test('writing to support', async ({ account, page, phone }) => {
  await phone.signIn(account);
  await openDrawerScreen(page, 'Support');
  await page.getByText('How can we help?').waitFor();
  await captureScreen(phone, 'support/empty');

  await page.getByRole('button', { name: 'Write to support' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByText('Fill this in.').first().waitFor();
  await captureScreen(phone, 'support/form-errors');

  await fillTicket(page, 'A photo is missing', 'I added two photos on Monday and only see one.');
  await page.getByRole('switch', { name: 'Attach a diagnostic log' }).click();
  await captureScreen(phone, 'support/form', { variants: true });

  await page.getByRole('button', { name: 'Read the log' }).click();
  await page.getByText('app version:').waitFor();
  await captureScreen(phone, 'support/log');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByText('Not sent. Your message').waitFor();
  await captureScreen(phone, 'support/form-failed');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'A photo is missing' }).waitFor();
  await captureScreen(phone, 'support/draft-offline');
});

test('support history', async ({ account, context, page, phone, server }) => {
  const body = 'My employer’s report for February has 152 hours. Which dates does it cover?';
  for (const subject of ['Dates of the February report', 'Changing my email address']) {
    await seedTicket(account, subject, body);
  }
  const agentPage = await context.newPage();
  await openBackOfficeTicket(agentPage, server, 'Dates of the February report');
  await answerTicket(agentPage, 'A report ends on the last Saturday. Check shows its exact dates.');
  await phone.signIn(account);
  await openDrawerScreen(page, 'Support');
  await page.getByText('Your messages').waitFor();
  await captureScreen(phone, 'support/history', { variants: true });

  await page.getByRole('button', { name: 'Dates of the February report' }).click();
  await page.getByText('Aplomb support').waitFor();
  await captureScreen(phone, 'support/ticket', { variants: true });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Changing my email address' }).click();
  await page.getByText('We have your message').waitFor();
  await captureScreen(phone, 'support/ticket-open');
});

test('a closed ticket', async ({ account, context, page, phone, server }) => {
  const subject = 'A photo is missing';
  const body = 'I added two photos on Monday and only see one.';
  await seedTicket(account, subject, body);
  const agentPage = await context.newPage();
  await openBackOfficeTicket(agentPage, server, subject);
  await closeTicket(agentPage);
  await phone.signIn(account);
  await openDrawerScreen(page, 'Support');
  await page.getByRole('button', { name: subject }).click();
  await page.getByText('This request is closed').waitFor();
  await captureScreen(phone, 'support/ticket-closed');

  await phone.setOffline(true);
  await page.getByRole('status').getByText('You’re offline').waitFor();
  await captureScreen(phone, 'support/ticket-offline');
});
