import { useState, type ReactNode } from 'react';

import { PickerModal } from '@/components/form/picker-modal';
import { GroupedList } from '@/components/list/grouped-list';
import { QueryPlaceholder } from '@/components/query-content';
import { ChoiceRow, EmptyState, SelectField, Text } from '@/components/ui';
import { formatTime } from '@/domain/dates';
import { useNowMs } from '@/features/session/clock';

import { useTimeZones } from './queries';
import { formatTimeZone, searchTimeZones } from './time-zones';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactNode {
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label="Time zone"
        hint={`It is ${formatTime(nowMs, value)} there. Today's jobs, due dates and job sheets follow this zone on every phone.`}
        placeholder="Choose a time zone"
        valueText={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title="Time zone"
          searchLabel="Search by city"
          onClose={() => setIsOpen(false)}
        >
          {(search) => (
            <TimeZoneList
              search={search}
              value={value}
              onChange={selectTimeZone}
            />
          )}
        </PickerModal>
      )}
    </>
  );
}

function TimeZoneList({
  search,
  value,
  onChange,
}: TimeZoneFieldProps & { search: string }): ReactNode {
  const nowMs = useNowMs();
  const query = useTimeZones();
  const matches = searchTimeZones(query.data ?? [], search);
  return (
    <GroupedList
      groups={[
        {
          key: 'selected',
          items: matches.filter((timeZone) => timeZone === value),
        },
        {
          key: 'others',
          items: matches.filter((timeZone) => timeZone !== value),
        },
      ]}
      getItemKey={(timeZone) => timeZone}
      renderItem={(timeZone) => (
        <ChoiceRow
          kind="radio"
          title={formatTimeZone(timeZone)}
          trailing={
            <Text variant="bodyStrong" color="muted">
              {formatTime(nowMs, timeZone)}
            </Text>
          }
          isChecked={timeZone === value}
          onPress={() => onChange(timeZone)}
        />
      )}
      emptyState={
        query.data ? (
          <EmptyState
            icon="search"
            title="No matches"
            message="Try your capital, or the largest city that keeps your time."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      scrollResetKey={search}
    />
  );
}
