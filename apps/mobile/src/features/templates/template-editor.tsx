import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { useNewRecordId } from '@/hooks/use-new-record-id';

import { draftSchema, flattenSections, type TemplateDraft } from './draft';
import { useSaveTemplate } from './queries';
import { SectionsEditor } from './sections-editor';

interface TemplateEditorProps {
  title: string;
  /** The template to add a version to, or null to create one. */
  templateId: string | null;
  initialDraft: TemplateDraft;
  hint?: string;
  /** Shown above the save button. */
  warning?: ReactNode;
  onSaved: () => void;
}

export function TemplateEditor({
  title,
  templateId,
  initialDraft,
  hint,
  warning,
  onSaved,
}: TemplateEditorProps): ReactNode {
  const newTemplateId = useNewRecordId();
  const save = useSaveTemplate();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: initialDraft,
  });
  const { field: sectionsField } = useController({ control, name: 'sections' });
  const isBusy = save.isPending || save.isSuccess;
  // Shown in the footer, because the cause can be hundreds of rows away.
  const validationError = formState.errors.name ?? formState.errors.sections;

  const submitForm = handleSubmit(({ name, sections }) =>
    save.mutate({
      id: templateId ?? newTemplateId,
      isNew: templateId === null,
      name,
      items: flattenSections(sections),
    }),
  );

  return (
    <FormScreen
      title={title}
      submitLabel="Save template"
      isDirty={formState.isDirty}
      request={save}
      warning={warning}
      validationError={validationError?.message}
      hasOwnScrollView
      onSubmit={submitForm}
      onSaved={onSaved}
    >
      <SectionsEditor
        sections={sectionsField.value}
        onChange={sectionsField.onChange}
        isLocked={isBusy}
        header={
          <FormTextField
            control={control}
            name="name"
            label="Template name"
            hint={hint}
            editable={!isBusy}
            autoComplete="off"
            returnKeyType="done"
          />
        }
      />
    </FormScreen>
  );
}
