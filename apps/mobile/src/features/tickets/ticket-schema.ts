import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_TICKET_SUBJECT_LENGTH } from '@/domain/limits';

export const ticketSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, 'Enter a subject.')
    .max(
      MAX_TICKET_SUBJECT_LENGTH,
      `Use at most ${MAX_TICKET_SUBJECT_LENGTH} characters.`,
    ),
  body: z
    .string()
    .trim()
    .min(1, 'Say what happened, or what you need.')
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export type TicketValues = z.output<typeof ticketSchema>;
