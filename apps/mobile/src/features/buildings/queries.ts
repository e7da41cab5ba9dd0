import {
  createBuilding,
  deleteBuilding,
  updateBuilding,
  type BuildingResponse,
} from '@/api/generated';
import { buildings } from '@/db/schema';
import {
  useCreateRecord,
  useDeleteRecord,
  useUpdateRecord,
} from '@/features/lifts/record-mutations';
import { useSession } from '@/features/session/context';
import type { ServerMutation } from '@/features/session/use-server-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';

import type { BuildingValues } from './building-form';
import { findBuildingDetail, type BuildingDetail } from './repository';

type BuildingMutation = ServerMutation<BuildingResponse, BuildingValues>;

export function useBuildingDetail(buildingId: string): BuildingDetail | null {
  const { database } = useSession();
  return useLocalQuery({
    key: ['building', buildingId],
    topics: ['registry'],
    read: () => findBuildingDetail(database, buildingId),
  });
}

export function useCreateBuilding(id: string): BuildingMutation {
  return useCreateRecord({
    table: buildings,
    id,
    sendCreation: (client, values: BuildingValues) =>
      createBuilding({ client, body: { id, ...values } }),
    sendUpdate: updateBuilding,
  });
}

export function useUpdateBuilding(
  building: BuildingResponse,
): BuildingMutation {
  return useUpdateRecord({
    table: buildings,
    record: building,
    sendUpdate: updateBuilding,
  });
}

export function useDeleteBuilding(
  building: BuildingResponse,
): ServerMutation<void> {
  return useDeleteRecord({
    table: buildings,
    record: building,
    sendDeletion: deleteBuilding,
  });
}
