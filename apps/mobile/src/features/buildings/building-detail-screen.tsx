import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BuildingResponse } from '@/api/generated';
import { DeleteButton } from '@/components/form/delete-button';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import { GroupedList } from '@/components/list/grouped-list';
import {
  ActionRow,
  Header,
  HeaderButtons,
  IconButton,
  RowGroup,
  Screen,
  Section,
  TextSection,
  TitleBlock,
} from '@/components/ui';
import { formatCount } from '@/domain/text';
import { ContactsSection } from '@/features/contacts/contacts-section';
import { LiftRow } from '@/features/lifts/lift-row';
import { useRefresh } from '@/features/session/use-refresh';

import { MissingBuildingScreen } from './missing-building-screen';
import { useBuildingDetail, useDeleteBuilding } from './queries';

export function BuildingDetailScreen({
  buildingId,
}: {
  buildingId: string;
}): ReactNode {
  const detail = useBuildingDetail(buildingId);
  const refreshData = useRefresh();
  if (!detail) return <MissingBuildingScreen />;
  const { building, contacts, lifts } = detail;

  return (
    <Screen>
      <Header
        title="Building"
        action={
          <HeaderButtons>
            <IconButton
              icon="create-outline"
              label="Edit building"
              onPress={() =>
                router.navigate(`/admin/buildings/${buildingId}/edit`)
              }
            />
          </HeaderButtons>
        }
      />
      <GroupedList
        isHeaderAttached
        header={
          <>
            <TitleBlock title={building.name} subtitle={building.addressText} />
            <TextSection title="Access notes" text={building.accessNotes} />
            <ContactsSection buildingId={buildingId} contacts={contacts} />
            <Section title="Lifts" detail={formatCount(lifts.length, 'lift')} />
          </>
        }
        groups={[{ key: 'lifts', items: lifts }]}
        getItemKey={(lift) => lift.id}
        renderItem={(lift) => <LiftRow lift={lift} />}
        emptyState={null}
        footer={
          <>
            <RowGroup>
              <ActionRow
                title="Add a lift"
                icon="add"
                onPress={() =>
                  router.navigate(`/admin/lifts/new?buildingId=${buildingId}`)
                }
              />
              {lifts.length > 0 && (
                <ActionRow
                  title="Print labels"
                  icon="print-outline"
                  onPress={() =>
                    router.navigate(
                      `/admin/lifts/labels?buildingId=${buildingId}`,
                    )
                  }
                />
              )}
            </RowGroup>
            <DeleteBuildingButton building={building} />
          </>
        }
        onRefresh={refreshData}
      />
    </Screen>
  );
}

function DeleteBuildingButton({
  building,
}: {
  building: BuildingResponse;
}): ReactNode {
  const deletion = useDeleteBuilding(building);
  const deleteBuilding = useMutateAndGoBack(deletion);

  return (
    <DeleteButton
      label="Delete building"
      recordName={building.name}
      consequence="Its contacts and access notes go with it. Signed job sheets are kept."
      isBusy={deletion.isPending}
      onConfirm={deleteBuilding}
    />
  );
}
