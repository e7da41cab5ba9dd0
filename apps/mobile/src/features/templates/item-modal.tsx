import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { ChecklistItem } from '@/api/generated';
import { zChecklistItem } from '@/api/generated/zod.gen';
import { FormTextField } from '@/components/form/form-text-field';
import { Banner, Button, ChoiceRow, RowGroup, Section } from '@/components/ui';
import { createNameSchema } from '@/domain/field-schemas';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { useServices } from '@/services/context';

import { createBlankItem } from './draft';
import { DraftModal } from './draft-modal';

const itemSchema = zChecklistItem.extend({
  text: createNameSchema('Enter what to check.'),
});

interface ItemModalProps {
  title: string;
  item: ChecklistItem;
  sectionNames: string[];
  canAddAnother: boolean;
  onApply: (item: ChecklistItem) => void;
  onClose: () => void;
}

export function ItemModal({
  title,
  item,
  sectionNames,
  canAddAnother,
  onApply,
  onClose,
}: ItemModalProps): ReactNode {
  const { createId } = useServices();
  const [addedText, setAddedText] = useState<string | null>(null);
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: item,
  });
  const typedText = useWatch({ control, name: 'text' });

  const applyAndClose = handleSubmit((values) => {
    onApply(values);
    onClose();
  });
  const applyAndReset = handleSubmit((values) => {
    onApply(values);
    setAddedText(values.text);
    reset(createBlankItem(createId(), values.section), { keepFieldsRef: true });
    setFocus('text');
  });

  return (
    <DraftModal
      title={title}
      hasText={typedText.trim() !== ''}
      onShow={() => setFocus('text')}
      onSubmit={applyAndClose}
      onClose={onClose}
      secondaryButton={
        canAddAnother && <Button label="Add another" onPress={applyAndReset} />
      }
    >
      {addedText !== null && (
        <Banner
          icon="checkmark-circle"
          colorRole="success"
          title={`Added “${addedText}”`}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label="What to check"
        hint="Word it as the condition that passes: “Pit is dry and clean”."
        multiline
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Controller
        control={control}
        name="requiresPhotoOnFail"
        render={({ field }) => (
          <RowGroup>
            <ChoiceRow
              kind="checkbox"
              title="Needs a photo if it fails"
              subtitle="Otherwise a note is enough"
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          </RowGroup>
        )}
      />
      <Controller
        control={control}
        name="section"
        render={({ field }) => (
          <Section title="Section">
            <RowGroup>
              {sectionNames.map((name) => (
                <ChoiceRow
                  key={name}
                  kind="radio"
                  title={name}
                  isChecked={name === field.value}
                  onPress={() => field.onChange(name)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      />
    </DraftModal>
  );
}
