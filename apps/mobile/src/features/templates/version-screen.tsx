import type { ReactNode } from 'react';

import type { TemplateResponse } from '@/api/generated';
import { RequestError } from '@/components/form/request-error';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import { QueryScreen } from '@/components/query-content';
import { Button, Header, Screen, TitleBlock } from '@/components/ui';
import { requestConfirmation } from '@/store/dialog';

import { ItemList } from './item-list';
import { useSaveTemplate, useTemplateVersion } from './queries';
import { formatItemCount } from './template-text';

const TITLE = 'Earlier version';

interface VersionScreenProps {
  templateId: string;
  version: number;
}

export function VersionScreen({
  templateId,
  version,
}: VersionScreenProps): ReactNode {
  const query = useTemplateVersion(templateId, version);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(template) => (
        <Screen footer={<RestoreFooter template={template} />}>
          <Header title={TITLE} />
          <ItemList
            items={template.items}
            header={
              <TitleBlock
                label={`Version ${version}`}
                title={template.name}
                subtitle={formatItemCount(template.items)}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function RestoreFooter({
  template,
}: {
  template: TemplateResponse;
}): ReactNode {
  const save = useSaveTemplate();
  const saveTemplate = useMutateAndGoBack(save);

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Restore version ${template.version}?`,
      message:
        'Its name and checks are saved as a new version. Existing jobs keep the version they have.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) saveTemplate({ ...template, isNew: false });
  }

  return (
    <>
      <RequestError error={save.error} />
      <Button
        label="Restore this version"
        variant="primary"
        isBusy={save.isPending}
        onPress={confirmRestore}
      />
    </>
  );
}
