import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TemplateDetailResponse } from '@/api/generated';
import { DeleteButton } from '@/components/form/delete-button';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import { QueryScreen, StaleDataBanner } from '@/components/query-content';
import {
  Button,
  ButtonRow,
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  TitleBlock,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';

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
              icon="create"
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
  const deleteTemplate = useMutateAndGoBack(deletion);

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
          icon="copy"
          isCompact
          onPress={() => router.navigate(`/admin/templates/${id}/duplicate`)}
        />
        <DeleteButton
          label="Delete"
          recordName={name}
          consequence="It can no longer be chosen for jobs or plans. Existing jobs and signed sheets keep their checks."
          isCompact
          isBusy={deletion.isPending}
          onConfirm={deleteTemplate}
        />
      </ButtonRow>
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
