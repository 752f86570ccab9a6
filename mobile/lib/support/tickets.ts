import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { assertReply } from '../api/assertReply';
import * as api from '../api/generated';
import { cachedTickets, ticketDraft, unansweredTicket } from '../db/ticketRepository';
import type { TicketDraft } from '../domain/ticketDraft';
import type { Account } from '../session/account';

const ticketReplySchema = z.object({ id: z.string(), replies: z.array(z.unknown()) });
const ticketListSchema = z.object({ tickets: z.array(ticketReplySchema) });

export function refreshTickets({ api: connection, database }: Account): Promise<void> {
  return cachedTickets.refresh(database, async () => {
    const reply = await api.listTickets(connection);
    assertReply(connection, ticketListSchema, reply);
    return reply.tickets;
  });
}

/**
 * Stores `draft` and returns its ticket id. The server ignores the content of a repeated id, so
 * the id of an unanswered request is reused only while the draft is unchanged.
 */
function prepareRequest({ database, services }: Account, draft: TicketDraft): Promise<string> {
  return database.transaction(async (db) => {
    const previous = await unansweredTicket.get(db);
    const id = previous && isEqual(previous.draft, draft) ? previous.id : services.createUuid();
    await unansweredTicket.set(db, { id, draft });
    await ticketDraft.set(db, draft);
    return id;
  });
}

/** Keeps the draft until the server has the ticket. */
export async function sendTicket(account: Account, draft: TicketDraft, log: string): Promise<void> {
  const { subject, body, includesLog } = draft;
  const id = await prepareRequest(account, draft);
  const request = { id, subject, body, diagnosticLog: includesLog ? log : undefined };
  const ticket = await api.createTicket(request, account.api);
  assertReply(account.api, ticketReplySchema, ticket);
  await account.database.transaction(async (db) => {
    await cachedTickets.prepend(db, ticket);
    await unansweredTicket.reset(db);
    await ticketDraft.reset(db);
  });
}
