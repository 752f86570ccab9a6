import { z } from 'zod';

import { nameSchema, notesSchema } from './fieldSchemas';

export const ticketSchema = z.object({
  subject: nameSchema,
  body: notesSchema.min(1, 'validation.required'),
  includesLog: z.boolean(),
});

export type TicketDraft = z.infer<typeof ticketSchema>;

export const EMPTY_TICKET_DRAFT: TicketDraft = { subject: '', body: '', includesLog: false };

export function hasDraftText({ subject, body }: TicketDraft): boolean {
  return `${subject}${body}`.trim() !== '';
}
