import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { PagedList } from '@/components/list/paged-list';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  IconTile,
  NoMatchesState,
  Row,
  Screen,
  SearchField,
  Toolbar,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { useTemplates } from './queries';

export function TemplatesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const query = useTemplates(debouncedSearch);
  const hasTemplates = Boolean(query.data?.pages[0]?.items.length);

  return (
    <Screen
      footer={
        <Button
          label="New template"
          icon="add"
          variant="primary"
          onPress={() => router.navigate('/admin/templates/new')}
        />
      }
    >
      <Header title="Checklist templates" />
      <Toolbar>
        <SearchField
          label="Search by name"
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={query}
        getItemKey={(template) => template.id}
        renderItem={({ id, name, items, version, activePlanCount }) => (
          <Row
            leading={<IconTile name="list" />}
            isTruncated
            title={name}
            subtitle={joinDetails(
              formatCount(items.length, 'check'),
              `Version ${version}`,
              activePlanCount > 0 && formatCount(activePlanCount, 'plan'),
            )}
            onPress={() => router.navigate(`/admin/templates/${id}`)}
          />
        )}
        header={
          hasTemplates &&
          !debouncedSearch && (
            <Banner
              icon="information-circle"
              colorRole="info"
              title="Starter templates are examples"
              detail="Have your firm's engineer review the ones that came with Sheave before you use them."
            />
          )
        }
        emptyState={
          debouncedSearch ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="list"
              title="No templates yet."
              message="Every job needs a checklist. Create a template to start."
            />
          )
        }
        scrollResetKey={debouncedSearch}
      />
    </Screen>
  );
}
