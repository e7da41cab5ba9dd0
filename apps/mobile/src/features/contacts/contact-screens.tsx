import type { ReactNode } from 'react';

import type { ContactResponse } from '@/api/generated';
import { DeleteButton } from '@/components/form/delete-button';
import { MissingRecordScreen } from '@/components/query-content';
import { contacts } from '@/db/schema';
import { useRecordSnapshot } from '@/features/lifts/record-mutations';

import { ContactForm } from './contact-form';
import {
  useCreateContact,
  useDeleteContact,
  useUpdateContact,
} from './queries';

export function NewContactScreen({
  buildingId,
}: {
  buildingId: string;
}): ReactNode {
  const creation = useCreateContact(buildingId);
  return <ContactForm request={creation} onSubmit={creation.mutate} />;
}

export function EditContactScreen({
  contactId,
}: {
  contactId: string;
}): ReactNode {
  const contact = useRecordSnapshot(contacts, contactId);
  return contact ? (
    <EditContactForm contact={contact} />
  ) : (
    <MissingRecordScreen
      title="Edit contact"
      message="This contact may have been deleted."
    />
  );
}

function EditContactForm({ contact }: { contact: ContactResponse }): ReactNode {
  const update = useUpdateContact(contact);
  const deletion = useDeleteContact(contact);

  return (
    <ContactForm
      contact={contact}
      request={deletion.isSuccess ? deletion : update}
      onSubmit={update.mutate}
    >
      <DeleteButton
        label="Delete contact"
        recordName={contact.name}
        consequence="Technicians can no longer call them or ask them to sign. Job sheets they signed are kept."
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
      />
    </ContactForm>
  );
}
