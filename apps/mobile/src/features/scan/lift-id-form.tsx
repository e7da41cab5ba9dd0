import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, TextField } from '@/components/ui';
import { parseLiftCode } from '@/domain/codes';

import { LookupFailureBanner } from './lookup-failure-banner';
import { useLiftLookup } from './queries';

export function LiftIdForm({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const lookup = useLiftLookup();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isEmpty = text.trim() === '';

  function findLift(): void {
    setHasSubmitted(true);
    if (isEmpty) return;
    lookup.mutate(parseLiftCode(text), {
      onSuccess(result) {
        if (result.outcome === 'found')
          router.navigate(`/lifts/${result.liftId}`);
      },
    });
  }

  return (
    <>
      <TextField
        label="Lift ID"
        hint="8 letters and digits, printed beside the QR code."
        error={hasSubmitted && isEmpty ? 'Enter the lift ID.' : null}
        placeholder="XXXX-XXXX"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          lookup.reset();
        }}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={findLift}
      />
      <LookupFailureBanner result={lookup.data} />
      <Button
        label="Find lift"
        variant="primary"
        isBusy={lookup.isPending}
        onPress={findLift}
      />
    </>
  );
}
