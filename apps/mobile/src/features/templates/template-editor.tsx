import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormTextField } from '@/components/form/form-text-field';
import { RequestError } from '@/components/form/request-error';
import { Banner, Button, Header, Screen } from '@/components/ui';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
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

/** Not a `FormScreen`, whose scroll view cannot hold a virtualized list. */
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

  useDiscardPrompt(formState.isDirty && !save.isSuccess);
  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.isSuccess) leaveScreen();
  }, [save.isSuccess]);

  const submitForm = handleSubmit(({ name, sections }) =>
    save.mutate({
      id: templateId ?? newTemplateId,
      isNew: templateId === null,
      name,
      items: flattenSections(sections),
    }),
  );

  return (
    <Screen
      footer={
        <>
          {!isBusy && warning}
          {validationError?.message ? (
            <Banner
              icon="alert-circle"
              colorRole="danger"
              title={validationError.message}
            />
          ) : (
            <RequestError error={save.error} />
          )}
          <Button
            label="Save template"
            variant="primary"
            isBusy={isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      <Header title={title} />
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
    </Screen>
  );
}
