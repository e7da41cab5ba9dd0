import type { ReactNode } from 'react';

import { GroupedList, type ListGroup } from '@/components/list/grouped-list';
import { Header, IconTile, Row, Screen } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { useRefresh } from '@/features/session/use-refresh';

import { AttentionEntry } from './attention-entry';
import { ConnectionCard } from './connection-card';
import { describeRows, MUTATION_LABELS } from './mutation-labels';
import { useOutboxSummary } from './queries';
import type { OutboxGroup } from './repository';

function createListGroup(
  title: string,
  items: OutboxGroup[],
): ListGroup<OutboxGroup> {
  return {
    key: title,
    title,
    detail: String(items.flatMap((item) => item.rows).length),
    items,
  };
}

export function SyncStatusScreen(): ReactNode {
  const { attentionGroups, pendingGroups } = useOutboxSummary();
  const refreshData = useRefresh();
  return (
    <Screen>
      <Header title="Sync status" />
      <GroupedList
        header={<ConnectionCard />}
        groups={[
          createListGroup('Needs attention', attentionGroups),
          createListGroup('Waiting to send', pendingGroups),
        ]}
        getItemKey={(group) => String(group.rows[0].id)}
        renderItem={(group) =>
          group.rows[0].state === 'pending' ? (
            <PendingEntry group={group} />
          ) : (
            <AttentionEntry group={group} />
          )
        }
        emptyState={null}
        onRefresh={refreshData}
      />
    </Screen>
  );
}

function PendingEntry({
  group: { rows, subject },
}: {
  group: OutboxGroup;
}): ReactNode {
  const byteCount = rows.reduce(
    (sum, { mutation }) =>
      sum + ('byteCount' in mutation ? mutation.byteCount : 0),
    0,
  );
  const megabytes = Math.max(byteCount / 1_000_000, 0.1).toFixed(1);
  return (
    <Row
      leading={<IconTile name={MUTATION_LABELS[rows[0].mutation.type].icon} />}
      title={describeRows(rows)}
      subtitle={joinDetails(subject, byteCount > 0 && `${megabytes} MB`)}
    />
  );
}
