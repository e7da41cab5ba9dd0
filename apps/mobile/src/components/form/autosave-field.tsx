import { useState, type ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../ui';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  /** Returns whether the text was stored. */
  onSave: (text: string) => boolean;
}

/** Stores every keystroke, because Android's back button leaves a screen without a blur. */
export function AutosaveField({
  value,
  onSave,
  ...props
}: AutosaveFieldProps): ReactNode {
  // `value` arrives a frame after the keystroke, which would move the caret.
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean } | null>(
    null,
  );
  return (
    <TextField
      {...props}
      value={draft?.text ?? value}
      error={draft?.isSaved === false ? 'This text is not saved.' : props.error}
      onChangeText={(text) => setDraft({ text, isSaved: onSave(text) })}
      onBlur={() => {
        if (draft?.isSaved) setDraft(null);
      }}
    />
  );
}
