import type { SupportTicket } from '../api/generated';
import { EMPTY_TICKET_DRAFT, type TicketDraft } from '../domain/ticketDraft';
import { defineCachedList } from './cachedList';
import { defineLocalValue } from './localValueRepository';

export const cachedTickets = defineCachedList<SupportTicket>('support.tickets');

export const ticketDraft = defineLocalValue('support.draft', EMPTY_TICKET_DRAFT);

/** The last request that was sent without an answer. */
export const unansweredTicket = defineLocalValue<{ id: string; draft: TicketDraft } | null>(
  'support.unansweredTicket',
  null,
);
