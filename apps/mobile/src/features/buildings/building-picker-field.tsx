import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { PickerModal } from '@/components/form/picker-modal';
import { ActionRow, ChoiceRow, RowGroup, SelectField } from '@/components/ui';
import { useServices } from '@/services/context';

import { BuildingList } from './building-list';
import { useBuildingDetail } from './queries';

interface BuildingPickerFieldProps {
  /** Empty until a building is picked. */
  buildingId: string;
  error?: string;
  onChange: (buildingId: string) => void;
}

/** Picks a building through search, or creates one on a screen above the form. */
export function BuildingPickerField({
  buildingId,
  error,
  onChange,
}: BuildingPickerFieldProps): ReactNode {
  const { createId } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [newBuildingId, setNewBuildingId] = useState('');
  const pickedBuilding = useBuildingDetail(buildingId)?.building;
  const savedBuildingId = useBuildingDetail(newBuildingId)?.building.id;

  // A route cannot return a value, so the field waits for the id that it handed out.
  const handleBuildingSaved = useEffectEvent(onChange);
  useEffect(() => {
    if (savedBuildingId) handleBuildingSaved(savedBuildingId);
  }, [savedBuildingId]);

  function openBuildingForm(name: string): void {
    const id = createId();
    setNewBuildingId(id);
    setIsOpen(false);
    router.navigate({
      pathname: '/admin/lifts/new-building',
      params: { id, name },
    });
  }

  function pickBuilding(id: string): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <SelectField
        label="Building"
        placeholder="Choose a building"
        valueText={pickedBuilding?.name ?? null}
        hint={pickedBuilding?.addressText}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerModal
          title="Choose a building"
          searchLabel="Search by name or address"
          onClose={() => setIsOpen(false)}
        >
          {(search) => (
            <BuildingList
              search={search}
              header={
                <RowGroup>
                  <ActionRow
                    title="Add a building"
                    icon="add"
                    onPress={() => openBuildingForm(search)}
                  />
                </RowGroup>
              }
              renderItem={({ building }) => (
                <ChoiceRow
                  kind="radio"
                  title={building.name}
                  subtitle={building.addressText}
                  isChecked={building.id === buildingId}
                  onPress={() => pickBuilding(building.id)}
                />
              )}
            />
          )}
        </PickerModal>
      )}
    </>
  );
}
