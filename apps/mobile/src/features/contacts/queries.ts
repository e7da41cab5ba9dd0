import {
  createContact,
  deleteContact,
  updateContact,
  type ContactResponse,
} from '@/api/generated';
import { contacts } from '@/db/schema';
import {
  useCreateRecord,
  useDeleteRecord,
  useUpdateRecord,
} from '@/features/lifts/record-mutations';
import type { ServerMutation } from '@/features/session/use-server-mutation';
import { useNewRecordId } from '@/hooks/use-new-record-id';

import type { ContactValues } from './contact-form';

type ContactMutation = ServerMutation<ContactResponse, ContactValues>;

export function useCreateContact(buildingId: string): ContactMutation {
  const id = useNewRecordId();
  return useCreateRecord({
    table: contacts,
    id,
    sendCreation: (client, values: ContactValues) =>
      createContact({ client, body: { id, buildingId, ...values } }),
    sendUpdate: updateContact,
  });
}

export function useUpdateContact(contact: ContactResponse): ContactMutation {
  return useUpdateRecord({
    table: contacts,
    record: contact,
    sendUpdate: updateContact,
  });
}

export function useDeleteContact(
  contact: ContactResponse,
): ServerMutation<void> {
  return useDeleteRecord({
    table: contacts,
    record: contact,
    sendDeletion: deleteContact,
  });
}
