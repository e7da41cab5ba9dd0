import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import {
  Button,
  Header,
  Row,
  Screen,
  SearchField,
  Toolbar,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';

import { BuildingList } from './building-list';

export function BuildingsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  return (
    <Screen
      footer={
        <Button
          label="Add a building"
          icon="add"
          variant="primary"
          onPress={() => router.navigate('/admin/buildings/new')}
        />
      }
    >
      <Header title="Buildings" />
      <Toolbar>
        <SearchField
          label="Search by name or address"
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <BuildingList
        search={deferredSearch}
        renderItem={({ building, lifts }) => (
          <Row
            isTruncated
            title={building.name}
            subtitle={joinDetails(
              formatCount(lifts.length, 'lift'),
              building.addressText,
            )}
            onPress={() => router.navigate(`/admin/buildings/${building.id}`)}
          />
        )}
      />
    </Screen>
  );
}
