import type { ReactNode } from 'react';

import type { ContactResponse } from '@/api/generated';
import { MissingRecordScreen } from '@/components/query-content';
import { Button } from '@/components/ui';
import { contacts } from '@/db/schema';
import { useRecordSnapshot } from '@/features/lifts/record-mutations';
import { requestConfirmation } from '@/store/dialog';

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

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${contact.name}?`,
      message:
        'Technicians can no longer call them or ask them to sign. Job sheets they signed are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ContactForm
      contact={contact}
      request={deletion.isSuccess ? deletion : update}
      onSubmit={update.mutate}
    >
      <Button
        label="Delete contact"
        icon="trash"
        variant="destructive"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </ContactForm>
  );
}
