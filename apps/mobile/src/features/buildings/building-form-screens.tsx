import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BuildingResponse } from '@/api/generated';
import { buildings } from '@/db/schema';
import { useRecordSnapshot } from '@/features/lifts/record-mutations';
import { useNewRecordId } from '@/hooks/use-new-record-id';

import { BuildingForm } from './building-form';
import { MissingBuildingScreen } from './missing-building-screen';
import { useCreateBuilding, useUpdateBuilding } from './queries';

export function NewBuildingScreen(): ReactNode {
  const id = useNewRecordId();
  const creation = useCreateBuilding(id);
  return (
    <BuildingForm
      title="New building"
      initialValues={{}}
      request={creation}
      onSaved={() => router.replace(`/admin/buildings/${id}`)}
    />
  );
}

interface NewPickedBuildingScreenProps {
  buildingId: string;
  name?: string;
}

/** Creates the building that a `BuildingPickerField` waits for, then returns to its form. */
export function NewPickedBuildingScreen({
  buildingId,
  name,
}: NewPickedBuildingScreenProps): ReactNode {
  const creation = useCreateBuilding(buildingId);
  return (
    <BuildingForm
      title="New building"
      initialValues={{ name }}
      request={creation}
    />
  );
}

export function EditBuildingScreen({
  buildingId,
}: {
  buildingId: string;
}): ReactNode {
  const building = useRecordSnapshot(buildings, buildingId);
  return building ? (
    <EditBuildingForm building={building} />
  ) : (
    <MissingBuildingScreen />
  );
}

function EditBuildingForm({
  building,
}: {
  building: BuildingResponse;
}): ReactNode {
  const update = useUpdateBuilding(building);
  return (
    <BuildingForm
      title="Edit building"
      initialValues={building}
      request={update}
    />
  );
}
