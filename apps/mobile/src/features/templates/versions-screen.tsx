import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TemplateResponse } from '@/api/generated';
import { PagedList } from '@/components/list/paged-list';
import { Badge, Header, Row, Screen, Text } from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';

import { useTemplateVersions } from './queries';

export function VersionsScreen({
  templateId,
}: {
  templateId: string;
}): ReactNode {
  const query = useTemplateVersions(templateId);
  // The server lists the newest version first.
  const currentVersion = query.data?.pages[0]?.items[0]?.version;
  return (
    <Screen>
      <Header title="Versions" />
      <PagedList
        query={query}
        getItemKey={({ version }) => String(version)}
        renderItem={(template) => (
          <VersionRow
            template={template}
            isCurrent={template.version === currentVersion}
          />
        )}
        header={
          <Text color="neutral">
            A job keeps the version it was created with.
          </Text>
        }
        emptyState={null}
      />
    </Screen>
  );
}

interface VersionRowProps {
  template: TemplateResponse;
  isCurrent: boolean;
}

function VersionRow({ template, isCurrent }: VersionRowProps): ReactNode {
  const { id, version, name, items } = template;
  const title = `Version ${version}`;
  const subtitle = joinDetails(name, formatCount(items.length, 'check'));
  return isCurrent ? (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Badge label="Current" icon="checkmark-circle" colorRole="success" />
      }
    />
  ) : (
    <Row
      title={title}
      subtitle={subtitle}
      onPress={() =>
        router.navigate(`/admin/templates/${id}/versions/${version}`)
      }
    />
  );
}
