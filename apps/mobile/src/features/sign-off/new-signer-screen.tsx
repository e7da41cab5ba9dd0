import { useState, type ReactNode } from 'react';

import type { JobDetail } from '@/domain/job-detail';
import {
  ContactForm,
  type ContactValues,
} from '@/features/contacts/contact-form';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { addContact } from '@/sync/job-actions';

export function NewSignerScreen({
  detail: { job },
}: {
  detail: JobDetail;
}): ReactNode {
  const { engine } = useSession();
  const [isSaved, setIsSaved] = useState(false);

  function saveContact(values: ContactValues): void {
    setIsSaved(
      attemptLocalWrite(() =>
        addContact(engine, job.id, { ...values, buildingId: job.buildingId }),
      ),
    );
  }

  return (
    <ContactForm
      request={{ isPending: false, isSuccess: isSaved, error: null }}
      onSubmit={saveContact}
    />
  );
}
