import { useState, type ReactNode } from 'react';

import type { UserSummary } from '@/api/generated';
import { PickerModal } from '@/components/form/picker-modal';
import { PagedList } from '@/components/list/paged-list';
import {
  ChoiceRow,
  NoMatchesState,
  SelectField,
  Text,
  type FieldFrameProps,
} from '@/components/ui';
import { formatLongDate } from '@/domain/dates';
import { ROLE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { useUser, useUsers } from '@/features/users/queries';

import { formatAssignee } from './job-text';

interface TechnicianOptions {
  assigneeUid: string | null;
  /** The day whose jobs are counted. Without it, each person's unclosed jobs are. */
  date?: string | null;
  /** For a filter. The server refuses to assign a deactivated user. */
  shouldListDeactivated?: boolean;
}

interface TechnicianPickerFieldProps
  extends FieldFrameProps, TechnicianOptions {
  placeholder?: string;
  onChange: (assigneeUid: string) => void;
  onClear?: () => void;
}

export function TechnicianPickerField({
  assigneeUid,
  date,
  shouldListDeactivated,
  placeholder = 'Choose a technician',
  onChange,
  ...field
}: TechnicianPickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedUser, setPickedUser] = useState<UserSummary>();
  const isPicked = pickedUser?.uid === assigneeUid;
  const query = useUser(isPicked ? null : assigneeUid);
  const user = isPicked ? pickedUser : query.data;

  function getValueText(): string | null {
    if (!assigneeUid) return null;
    if (user)
      return formatAssignee({
        assigneeName: user.displayName,
        assigneeActive: user.active,
      });
    return query.error ? "Couldn't load the name" : 'Loading…';
  }

  function pickUser(choice: UserSummary): void {
    setIsOpen(false);
    setPickedUser(choice);
    onChange(choice.uid);
  }

  return (
    <>
      <SelectField
        {...field}
        placeholder={placeholder}
        valueText={getValueText()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title="Choose a technician"
          searchLabel="Search by name"
          onClose={() => setIsOpen(false)}
        >
          {(search) => (
            <TechnicianChoices
              search={search}
              assigneeUid={assigneeUid}
              date={date}
              shouldListDeactivated={shouldListDeactivated}
              onPick={pickUser}
            />
          )}
        </PickerModal>
      )}
    </>
  );
}

interface TechnicianChoicesProps extends TechnicianOptions {
  search: string;
  onPick: (user: UserSummary) => void;
}

function TechnicianChoices({
  search,
  assigneeUid,
  date,
  shouldListDeactivated,
  onPick,
}: TechnicianChoicesProps): ReactNode {
  const query = useUsers({
    search,
    date: date ?? undefined,
    active: shouldListDeactivated ? undefined : true,
  });
  const title = date
    ? `Jobs on ${formatLongDate(date)}`
    : 'Jobs not yet closed';
  return (
    <PagedList
      query={query}
      groupItems={(items) => [{ key: 'users', title, items }]}
      getItemKey={(user) => user.uid}
      renderItem={(user) => (
        <ChoiceRow
          kind="radio"
          title={user.displayName}
          subtitle={joinDetails(
            ROLE_LABELS[user.role],
            !user.active && 'Deactivated',
          )}
          trailing={
            <Text variant="bodyStrong" color="neutral">
              {formatCount(user.dayJobCount ?? user.unclosedJobCount, 'job')}
            </Text>
          }
          isChecked={user.uid === assigneeUid}
          onPress={() => onPick(user)}
        />
      )}
      emptyState={<NoMatchesState />}
      scrollResetKey={search}
    />
  );
}
