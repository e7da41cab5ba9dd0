import { useState, type ReactNode } from 'react';

import { PickerModal } from '@/components/form/picker-modal';
import { GroupedList } from '@/components/list/grouped-list';
import {
  ChoiceRow,
  EmptyState,
  NoMatchesState,
  SelectField,
  type FieldFrameProps,
} from '@/components/ui';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';

import { useLiftDetail, useRegistry } from './queries';
import { searchRegistry } from './registry';

interface LiftPickerFieldProps extends FieldFrameProps {
  liftId: string | null;
  onChange: (liftId: string) => void;
  onClear?: () => void;
}

/** Picks a lift from the phone's registry, so it also works offline. */
export function LiftPickerField({
  liftId,
  onChange,
  ...field
}: LiftPickerFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const detail = useLiftDetail(liftId ?? '');

  function pickLift(pickedLiftId: string): void {
    setIsOpen(false);
    onChange(pickedLiftId);
  }

  return (
    <>
      <SelectField
        {...field}
        placeholder="Choose a lift"
        valueText={
          detail && joinDetails(detail.lift.name, detail.building?.name)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title="Choose a lift"
          searchLabel="Search by lift or building"
          onClose={() => setIsOpen(false)}
        >
          {(search) => (
            <LiftChoices
              search={search}
              selectedLiftId={liftId}
              onPick={pickLift}
            />
          )}
        </PickerModal>
      )}
    </>
  );
}

interface LiftChoicesProps {
  search: string;
  selectedLiftId: string | null;
  onPick: (liftId: string) => void;
}

function LiftChoices({
  search,
  selectedLiftId,
  onPick,
}: LiftChoicesProps): ReactNode {
  const registry = useRegistry();
  return (
    <GroupedList
      groups={searchRegistry(registry, search, () => true)}
      getItemKey={(lift) => lift.id}
      renderItem={(lift) => (
        <ChoiceRow
          kind="radio"
          title={lift.name}
          subtitle={LIFT_TYPE_LABELS[lift.type]}
          isChecked={lift.id === selectedLiftId}
          onPress={() => onPick(lift.id)}
        />
      )}
      emptyState={
        search ? (
          <NoMatchesState />
        ) : (
          <EmptyState
            icon="business"
            title="No lifts registered yet."
            message="An administrator adds lifts in the Admin tab."
          />
        )
      }
      scrollResetKey={search}
    />
  );
}
