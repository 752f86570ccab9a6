import { setUpDevServer } from '@/test/devServer';
import { answerJson, loseReply, runBeforeReply } from '@/test/network';
import { createPhone } from '@/test/phone';

import { cachedTickets, ticketDraft } from '../db/ticketRepository';
import { EMPTY_TICKET_DRAFT } from '../domain/ticketDraft';
import { refreshTickets, sendTicket } from './tickets';

const DRAFT = { subject: 'Missing photo', body: 'Monday has no photo.', includesLog: false };
const server = setUpDevServer();
let phone;

beforeEach(async () => {
  phone = await createPhone(server);
});

function sendDraft(changes = {}) {
  return sendTicket(phone.account, { ...DRAFT, ...changes }, 'the log');
}

async function listServerBodies() {
  await refreshTickets(phone.account);
  return (await phone.read(cachedTickets.get)).map(({ body }) => body);
}

test('a sent ticket joins the history and clears the draft', async () => {
  await sendDraft();

  expect(await phone.read(cachedTickets.get)).toMatchObject([{ body: DRAFT.body, status: 'open' }]);
  expect(await phone.read(ticketDraft.get)).toEqual(EMPTY_TICKET_DRAFT);
});

test('a ticket sent during a refresh stays in the history', async () => {
  phone.services.network.injectFault('GET /support/tickets', runBeforeReply(sendDraft));

  expect(await listServerBodies()).toEqual([DRAFT.body]);
});

test.each([
  [true, 'the log'],
  [false, undefined],
])('with includesLog %s, diagnosticLog is %s', async (includesLog, expected) => {
  await sendDraft({ includesLog });

  const [request] = phone.services.network.listRequests('POST /support/tickets');
  expect(JSON.parse(request.body).diagnosticLog).toBe(expected);
});

test('the draft survives a failed send and a relaunch', async () => {
  await phone.goOffline();
  await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });
  await phone.launch();

  expect(await phone.read(ticketDraft.get)).toEqual(DRAFT);
});

test("a captive portal's JSON does not clear the draft", async () => {
  phone.services.network.injectFault('POST /support/tickets', answerJson(200, {}));
  await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });

  expect(await phone.read(ticketDraft.get)).toEqual(DRAFT);
});

test('sending again after a lost reply and a relaunch opens one ticket', async () => {
  phone.services.network.injectFault('POST /support/tickets', loseReply);
  await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });
  await phone.launch();
  await sendDraft();

  expect(await listServerBodies()).toEqual([DRAFT.body]);
});

test('text edited after a lost reply reaches the server', async () => {
  phone.services.network.injectFault('POST /support/tickets', loseReply);
  await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });
  await sendDraft({ body: 'Tuesday too.' });

  expect(await listServerBodies()).toContain('Tuesday too.');
});
