import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TemplateDetailResponse } from '@/api/generated';
import { RequestError } from '@/components/form/request-error';
import { QueryScreen, StaleDataBanner } from '@/components/query-content';
import {
  Button,
  ButtonRow,
  Header,
  IconTile,
  navigateBack,
  Row,
  RowGroup,
  Screen,
  TitleBlock,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';
import { requestConfirmation } from '@/store/dialog';

import { ItemList } from './item-list';
import { useDeleteTemplate, useTemplate } from './queries';
import { formatItemCount } from './template-text';

const TITLE = 'Template';

export function TemplateScreen({
  templateId,
}: {
  templateId: string;
}): ReactNode {
  const query = useTemplate(templateId);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(template) => (
        <Screen
          footer={
            <Button
              label="Edit template"
              icon="pencil"
              variant="primary"
              onPress={() =>
                router.navigate(`/admin/templates/${templateId}/edit`)
              }
            />
          }
        >
          <Header title={TITLE} />
          <ItemList
            items={template.items}
            header={
              <>
                <StaleDataBanner query={query} />
                <TemplateSummary template={template} />
              </>
            }
            onRefresh={query.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function TemplateSummary({
  template,
}: {
  template: TemplateDetailResponse;
}): ReactNode {
  const { id, name, items, version, activePlanCount } = template;
  const deletion = useDeleteTemplate(id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'It can no longer be chosen for jobs or plans. Existing jobs and signed sheets keep their checks.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: navigateBack });
  }

  return (
    <>
      <TitleBlock
        label={`Version ${version}`}
        title={name}
        subtitle={joinDetails(
          formatItemCount(items),
          activePlanCount > 0 && formatCount(activePlanCount, 'active plan'),
        )}
      />
      <ButtonRow>
        <Button
          label="Duplicate"
          icon="copy-outline"
          isCompact
          onPress={() => router.navigate(`/admin/templates/${id}/duplicate`)}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          isCompact
          isBusy={deletion.isPending}
          onPress={confirmDeletion}
        />
      </ButtonRow>
      <RequestError error={deletion.error} />
      {version > 1 && (
        <RowGroup>
          <Row
            leading={<IconTile name="time" />}
            title={formatCount(version - 1, 'earlier version')}
            onPress={() => router.navigate(`/admin/templates/${id}/versions`)}
          />
        </RowGroup>
      )}
    </>
  );
}
