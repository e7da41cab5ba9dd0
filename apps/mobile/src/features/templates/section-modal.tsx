import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/form/form-text-field';
import { createNameSchema } from '@/domain/field-schemas';

import { DraftModal } from './draft-modal';

interface SectionModalProps {
  /** Null for a new section. */
  name: string | null;
  otherNames: string[];
  onApply: (name: string) => void;
  onClose: () => void;
}

export function SectionModal({
  name,
  otherNames,
  onApply,
  onClose,
}: SectionModalProps): ReactNode {
  const sectionSchema = z.object({
    name: createNameSchema('Enter a name for the section.').refine(
      (value) => !otherNames.includes(value),
      'Another section has this name.',
    ),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(sectionSchema),
    defaultValues: { name: name ?? '' },
    mode: 'onChange',
  });
  const typedName = useWatch({ control, name: 'name' });
  const submitForm = handleSubmit((values) => {
    onApply(values.name);
    onClose();
  });

  return (
    <DraftModal
      title={name === null ? 'New section' : 'Rename section'}
      hasText={typedName.trim() !== ''}
      onShow={() => setFocus('name')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Section name"
        hint="A part of the lift, such as Machine room, Car or Pit."
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </DraftModal>
  );
}
