import { useState, type ReactNode } from 'react';

import type { DefectListItem, Severity } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import { PagedList } from '@/components/list/paged-list';
import {
  ChipGroup,
  EmptyState,
  Header,
  NoMatchesState,
  Screen,
  SearchField,
  Toolbar,
  type Option,
} from '@/components/ui';
import { groupBy } from '@/domain/collections';
import { SEVERITY_LABELS } from '@/domain/labels';
import { SEVERITIES } from '@/domain/severity';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { DefectListRow } from './defect-list-row';
import { useDefects, type DefectQuery } from './queries';

type DefectFilter = Severity | 'open' | 'resolved';

const FILTER_OPTIONS: Option<DefectFilter>[] = [
  { value: 'open', label: 'Open' },
  ...SEVERITIES.map((value) => ({ value, label: SEVERITY_LABELS[value] })),
  { value: 'resolved', label: 'Resolved' },
];

function buildQuery(filter: DefectFilter, search: string): DefectQuery {
  return filter === 'open' || filter === 'resolved'
    ? { search, status: filter }
    : { search, severity: filter };
}

function groupBySeverity(
  defects: DefectListItem[],
): ListGroup<DefectListItem>[] {
  return [...groupBy(defects, (defect) => defect.severity)].map(
    ([severity, items]) => ({
      key: severity,
      title: SEVERITY_LABELS[severity],
      items,
    }),
  );
}

export function DefectListScreen({
  initialSeverity,
}: {
  initialSeverity?: Severity;
}): ReactNode {
  const [filter, setFilter] = useState<DefectFilter>(initialSeverity ?? 'open');
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const query = useDefects(buildQuery(filter, debouncedSearch));

  function renderEmptyState(): ReactNode {
    if (debouncedSearch || filter !== 'open') return <NoMatchesState />;
    return (
      <EmptyState
        icon="checkmark-circle"
        colorRole="success"
        title="No open defects."
        message="A failed check appears here when its job sheet is submitted."
      />
    );
  }

  return (
    <Screen>
      <Header title="Defects" />
      <Toolbar>
        <SearchField
          label="Search by defect, lift or building"
          value={search}
          onChangeText={setSearch}
        />
        <ChipGroup
          label="Defects to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <PagedList
        query={query}
        groupItems={filter === 'resolved' ? undefined : groupBySeverity}
        getItemKey={(defect) => defect.id}
        renderItem={(defect) => <DefectListRow defect={defect} />}
        emptyState={renderEmptyState()}
        scrollResetKey={`${filter}:${debouncedSearch}`}
      />
    </Screen>
  );
}
