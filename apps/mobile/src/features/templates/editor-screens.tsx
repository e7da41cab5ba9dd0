import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { TemplateResponse } from '@/api/generated';
import { QueryScreen, type QueryState } from '@/components/query-content';
import { Banner, navigateBack } from '@/components/ui';
import { useServices } from '@/services/context';

import { groupSections } from './draft';
import { useTemplate } from './queries';
import { TemplateEditor } from './template-editor';

const DUPLICATE_TITLE = 'Duplicate template';
const EDIT_TITLE = 'Edit template';

function showTemplateList(): void {
  router.dismissTo('/admin/templates');
}

export function NewTemplateScreen(): ReactNode {
  return (
    <TemplateEditor
      title="New template"
      templateId={null}
      initialDraft={{ name: '', sections: [] }}
      onSaved={showTemplateList}
    />
  );
}

export function DuplicateTemplateScreen({
  templateId,
}: {
  templateId: string;
}): ReactNode {
  const query = useTemplate(templateId);
  return (
    <QueryScreen title={DUPLICATE_TITLE} query={ignoreRefetchError(query)}>
      {(source) => <DuplicateEditor source={source} />}
    </QueryScreen>
  );
}

function DuplicateEditor({ source }: { source: TemplateResponse }): ReactNode {
  const { createId } = useServices();
  const [initialDraft] = useState(() => ({
    name: `${source.name} (copy)`,
    sections: groupSections(
      source.items.map((item) => ({ ...item, itemId: createId() })),
    ),
  }));
  return (
    <TemplateEditor
      title={DUPLICATE_TITLE}
      templateId={null}
      initialDraft={initialDraft}
      onSaved={showTemplateList}
    />
  );
}

export function EditTemplateScreen({
  templateId,
}: {
  templateId: string;
}): ReactNode {
  const query = useTemplate(templateId);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  return (
    <QueryScreen title={EDIT_TITLE} query={ignoreRefetchError(query)}>
      {(template) => (
        <VersionEditor template={template} isDeleted={isDeleted} />
      )}
    </QueryScreen>
  );
}

interface VersionEditorProps {
  /** The server's latest copy, which another administrator can change. */
  template: TemplateResponse;
  isDeleted: boolean;
}

function VersionEditor({ template, isDeleted }: VersionEditorProps): ReactNode {
  const [initialVersion] = useState(template.version);
  return (
    <TemplateEditor
      title={EDIT_TITLE}
      templateId={isDeleted ? null : template.id}
      initialDraft={{
        name: template.name,
        sections: groupSections(template.items),
      }}
      hint="Saving makes a new version for new jobs. Existing jobs keep the version they were created with."
      warning={
        isDeleted ? (
          <Banner
            icon="warning"
            colorRole="warning"
            title="This template has been deleted"
            detail="Saving keeps your work as a new template."
          />
        ) : (
          template.version !== initialVersion && (
            <Banner
              icon="warning"
              colorRole="warning"
              title={`Version ${template.version} was saved meanwhile`}
              detail="Its changes are not shown here. If you save, it becomes an earlier version."
            />
          )
        )
      }
      onSaved={isDeleted ? showTemplateList : navigateBack}
    />
  );
}

/** Keeps an open editor, and its edits, on screen if the template is deleted. */
function ignoreRefetchError<Data>({
  data,
  error,
  refetch,
}: QueryState<Data>): QueryState<Data> {
  return { data, refetch, error: data === undefined ? error : null };
}
