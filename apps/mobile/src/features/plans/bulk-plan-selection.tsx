import { useState, type ReactNode } from 'react';

import type { LiftType } from '@/api/generated';
import { ChipGroup, Toolbar } from '@/components/ui';
import { LIFT_TYPE_OPTIONS } from '@/features/lift-admin/lift-type-options';
import { LiftSelectionList } from '@/features/lifts/lift-selection-list';
import type { LiftSelection } from '@/features/lifts/use-lift-selection';

/** Adds a lift type filter, because a checklist usually suits one type. */
export function BulkPlanSelection({
  selection,
}: {
  selection: LiftSelection;
}): ReactNode {
  const [liftType, setLiftType] = useState<LiftType>();
  const presentTypes = new Set(
    selection.registry.flatMap(({ lifts }) =>
      lifts.map(({ lift }) => lift.type),
    ),
  );
  const options = LIFT_TYPE_OPTIONS.filter(
    ({ value }) => presentTypes.has(value) || value === liftType,
  );
  const registry = selection.registry.map((entry) => ({
    ...entry,
    lifts: entry.lifts.filter(
      ({ lift }) => !liftType || lift.type === liftType,
    ),
  }));
  return (
    <>
      {options.length > 1 && (
        <Toolbar>
          <ChipGroup
            label="Lift type"
            options={[{ value: undefined, label: 'All types' }, ...options]}
            value={liftType}
            onChange={setLiftType}
          />
        </Toolbar>
      )}
      <LiftSelectionList selection={{ ...selection, registry }} />
    </>
  );
}
