import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  ActionRow,
  Button,
  ChoiceRow,
  RowGroup,
  Section,
} from '@/components/ui';

import type { SheetState } from './use-sheet';

interface SignerSectionProps {
  state: SheetState;
  /** Called with the section's offset when the route has `showSigners=true`. */
  onScrollRequest: (y: number) => void;
}

export function SignerSection({
  state: { sheet, contacts, signer, saveDraft },
  onScrollRequest,
}: SignerSectionProps): ReactNode {
  const { showSigners } = useLocalSearchParams<{ showSigners?: string }>();
  const [offsetY, setOffsetY] = useState<number>();
  const requestScroll = useEffectEvent(onScrollRequest);
  useEffect(() => {
    if (showSigners !== 'true' || offsetY === undefined) return;
    requestScroll(offsetY);
    // Cleared, so that the next request scrolls again and a layout change does not.
    router.setParams({ showSigners: undefined });
  }, [showSigners, offsetY]);

  return (
    <View onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}>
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
    </View>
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
