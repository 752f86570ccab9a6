import type { SupportTicket } from '../api/generated';
import { EMPTY_TICKET_DRAFT, type TicketDraft } from '../domain/ticketDraft';
import { defineLocalValue } from './localValueRepository';

/** Newest first. Null until the first download. */
export const cachedTickets = defineLocalValue<SupportTicket[] | null>('support.tickets', null);

export const ticketDraft = defineLocalValue('support.draft', EMPTY_TICKET_DRAFT);

/** The last request that was sent without an answer. */
export const unansweredTicket = defineLocalValue<{ id: string; draft: TicketDraft } | null>(
  'support.unansweredTicket',
  null,
);
