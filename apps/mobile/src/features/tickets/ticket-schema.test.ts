import { zTicketCreate } from '@/api/generated/zod.gen';

import { ticketSchema } from './ticket-schema';

test.each(['subject', 'body'])("%s has the server's length limit", (name) => {
  expect(ticketSchema.shape[name].maxLength).toBe(
    zTicketCreate.shape[name].maxLength,
  );
});
