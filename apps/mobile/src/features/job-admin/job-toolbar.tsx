import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { zJobStatus } from '@/api/generated/zod.gen';
import { DateTimeField } from '@/components/form/date-time-field';
import {
  Button,
  ChipGroup,
  IconButton,
  SearchField,
  Toolbar,
  type Option,
} from '@/components/ui';
import { JOB_STATUS_APPEARANCES } from '@/features/jobs/job-status';
import { useCalendar } from '@/features/session/clock';
import { space } from '@/theme';

import { hasFieldFilters, type JobFilters } from './job-filters';
import { TechnicianPickerField } from './technician-picker-field';

const STATUS_OPTIONS: Option<JobFilters['status']>[] = [
  { value: 'unclosed', label: 'Not closed' },
  ...zJobStatus.options.map((value) => ({
    value,
    label: JOB_STATUS_APPEARANCES[value].label,
  })),
];

const DATE_FILTERS = [
  { name: 'dateFrom', label: 'From', placeholder: 'From date' },
  { name: 'dateTo', label: 'To', placeholder: 'To date' },
] as const;

interface JobToolbarProps {
  search: string;
  filters: JobFilters;
  hasStatusFilter: boolean;
  onSearchChange: (search: string) => void;
  onFiltersChange: (changes: Partial<JobFilters>) => void;
}

export function JobToolbar({
  search,
  filters,
  hasStatusFilter,
  onSearchChange,
  onFiltersChange,
}: JobToolbarProps): ReactNode {
  const { today } = useCalendar();
  const isFiltered = hasFieldFilters(filters);
  const [isExpanded, setIsExpanded] = useState(isFiltered);
  return (
    <Toolbar>
      <View style={styles.row}>
        <View style={styles.cell}>
          <SearchField
            label="Search lift, building or job #"
            value={search}
            onChangeText={onSearchChange}
          />
        </View>
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          label={`${isExpanded ? 'Hide' : 'Show'} filters${isFiltered ? ', in use' : ''}`}
          color={isFiltered ? 'accent' : 'text'}
          fill="control"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <>
          <TechnicianPickerField
            label="Technician"
            isLabelHidden
            placeholder="Any technician"
            shouldListDeactivated
            assigneeUid={filters.assigneeUid}
            onChange={(assigneeUid) => onFiltersChange({ assigneeUid })}
            onClear={() => onFiltersChange({ assigneeUid: null })}
          />
          <View style={styles.row}>
            {DATE_FILTERS.map(({ name, ...field }) => (
              <View key={name} style={styles.cell}>
                <DateTimeField
                  {...field}
                  mode="date"
                  isLabelHidden
                  value={filters[name]}
                  initialValue={filters.dateFrom ?? today}
                  onChange={(date) => onFiltersChange({ [name]: date })}
                />
              </View>
            ))}
          </View>
          {/* A half-width field has no room for a clear button of its own. */}
          {(filters.dateFrom ?? filters.dateTo) !== null && (
            <Button
              label="Clear dates"
              variant="plain"
              isCompact
              onPress={() => onFiltersChange({ dateFrom: null, dateTo: null })}
            />
          )}
        </>
      )}
      {hasStatusFilter && (
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => onFiltersChange({ status })}
        />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1 },
});
