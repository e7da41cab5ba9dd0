import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionRow,
  Button,
  ChoiceRow,
  RowGroup,
  Section,
} from '@/components/ui';

import type { SheetState } from './use-sheet';

export function SignerSection({
  state: { sheet, contacts, signer, saveDraft },
}: {
  state: SheetState;
}): ReactNode {
  return (
    <Section title="Who signs">
      <RowGroup>
        {contacts.map(({ id, name, email }) => (
          <ChoiceRow
            key={id}
            kind="radio"
            title={name}
            subtitle={email}
            isChecked={id === signer?.id}
            onPress={() => saveDraft({ contactId: id })}
          />
        ))}
        <ActionRow
          title="Add a contact"
          icon="add"
          onPress={() => router.navigate(`/jobs/${sheet.jobId}/contact`)}
        />
      </RowGroup>
    </Section>
  );
}

/** Replaces the sign-off buttons while the building has no contact. */
export function AddSignerButton({
  jobId,
  variant,
}: {
  jobId: string;
  variant: 'primary' | 'secondary';
}): ReactNode {
  return (
    <Button
      label="Add who signs"
      icon="person-add"
      variant={variant}
      onPress={() => router.navigate(`/jobs/${jobId}/contact`)}
    />
  );
}
