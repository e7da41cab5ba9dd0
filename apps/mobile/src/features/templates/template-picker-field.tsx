import { useState, type ReactNode } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { TemplateResponse } from '@/api/generated';
import { PickerModal } from '@/components/form/picker-modal';
import { PagedList } from '@/components/list/paged-list';
import {
  ChoiceRow,
  EmptyState,
  NoMatchesState,
  SelectField,
  type FieldFrameProps,
} from '@/components/ui';
import { formatCount } from '@/domain/text';

import { useTemplate, useTemplates } from './queries';

interface TemplatePickerFieldProps extends FieldFrameProps {
  templateId: string | null;
  onChange: (templateId: string) => void;
}

export function TemplatePickerField({
  templateId,
  onChange,
  ...field
}: TemplatePickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedTemplate, setPickedTemplate] = useState<TemplateResponse>();
  const isPicked = pickedTemplate?.id === templateId;
  const query = useTemplate(isPicked || !templateId ? null : templateId);
  const template = isPicked ? pickedTemplate : query.data;

  function getValueText(): string | null {
    if (!templateId) return null;
    if (hasErrorCode(query.error, 'not_found')) return 'A deleted checklist';
    if (template) return template.name;
    return query.error ? "Couldn't load the name" : 'Loading…';
  }

  function pickTemplate(choice: TemplateResponse): void {
    setIsOpen(false);
    setPickedTemplate(choice);
    onChange(choice.id);
  }

  return (
    <>
      <SelectField
        {...field}
        placeholder="Choose a checklist"
        valueText={getValueText()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title="Choose a checklist"
          searchLabel="Search by name"
          onClose={() => setIsOpen(false)}
        >
          {(search) => (
            <TemplateChoices
              search={search}
              templateId={templateId}
              onPick={pickTemplate}
            />
          )}
        </PickerModal>
      )}
    </>
  );
}

interface TemplateChoicesProps {
  search: string;
  templateId: string | null;
  onPick: (template: TemplateResponse) => void;
}

function TemplateChoices({
  search,
  templateId,
  onPick,
}: TemplateChoicesProps): ReactNode {
  const query = useTemplates(search);
  return (
    <PagedList
      query={query}
      getItemKey={(template) => template.id}
      renderItem={(template) => (
        <ChoiceRow
          kind="radio"
          title={template.name}
          subtitle={formatCount(template.items.length, 'check')}
          isChecked={template.id === templateId}
          onPress={() => onPick(template)}
        />
      )}
      emptyState={
        search ? (
          <NoMatchesState />
        ) : (
          <EmptyState
            icon="list"
            title="No checklists yet."
            message="Add a checklist template in the Admin tab first."
          />
        )
      }
      scrollResetKey={search}
    />
  );
}
