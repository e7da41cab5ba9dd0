import { useState, type ReactNode } from 'react';

import type { ImportFieldMatch, ImportPreview } from '@/api/generated';
import { PickerModal } from '@/components/form/picker-modal';
import { GroupedList } from '@/components/list/grouped-list';
import { Badge, ChoiceRow, NoMatchesState, SelectField } from '@/components/ui';
import { createSearchMatcher, normalizeSearchText } from '@/domain/text';

import { formatColumnName, formatSampleValues } from './import-text';
import { findColumn } from './questions';

interface ColumnFieldProps {
  match: ImportFieldMatch;
  preview: ImportPreview;
  error: string | null;
  onChange: (columnIndex: number | null) => void;
}

export function ColumnField({
  match,
  preview,
  error,
  onChange,
}: ColumnFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const matchedColumn = findColumn(preview, match.columnIndex);

  function renderChoices(search: string): ReactNode {
    const matchesSearch = createSearchMatcher(search);
    const items = preview.columns.filter((column) =>
      matchesSearch(normalizeSearchText(formatColumnName(column))),
    );
    return (
      <GroupedList
        groups={[{ key: 'columns', items }]}
        getItemKey={(column) => column.letter}
        renderItem={(column) => (
          <ChoiceRow
            kind="radio"
            title={formatColumnName(column)}
            subtitle={formatSampleValues(column)}
            trailing={
              column.index === match.suggestedColumnIndex && (
                <Badge label="Suggested" icon="bulb" colorRole="accent" />
              )
            }
            isChecked={column.index === match.columnIndex}
            onPress={() => {
              setIsOpen(false);
              onChange(column.index);
            }}
          />
        )}
        emptyState={<NoMatchesState />}
        scrollResetKey={search}
      />
    );
  }

  return (
    <>
      <SelectField
        label={match.label}
        placeholder={match.required ? 'Choose a column' : 'Not imported'}
        valueText={matchedColumn ? formatColumnName(matchedColumn) : null}
        hint={matchedColumn && formatSampleValues(matchedColumn)}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={match.required ? undefined : () => onChange(null)}
      />
      {isOpen && (
        <PickerModal
          title={`Column for ${match.label}`}
          searchLabel="Search by heading"
          onClose={() => setIsOpen(false)}
        >
          {renderChoices}
        </PickerModal>
      )}
    </>
  );
}
