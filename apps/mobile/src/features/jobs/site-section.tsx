import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import type { JobView } from '@/domain/job-view';
import { CallButton } from '@/features/contacts/call-button';

import { useSite } from './queries';

export function SiteSection({ job }: { job: JobView }): ReactNode {
  const { building, contacts } = useSite(job.buildingId);
  return (
    <Section title="Site">
      <RowGroup>
        {building?.accessNotes ? (
          <Row
            leading={<IconTile name="key" />}
            title="Access"
            subtitle={building.accessNotes}
          />
        ) : null}
        {contacts.map(({ id, name, phone }) => (
          <Row
            key={id}
            leading={<IconTile name="person" />}
            title={name}
            subtitle="Building manager"
            trailing={phone ? <CallButton name={name} phone={phone} /> : null}
          />
        ))}
        <Row
          leading={<IconTile name="business" />}
          title="Lift details and history"
          onPress={() => router.navigate(`/lifts/${job.liftId}`)}
        />
      </RowGroup>
    </Section>
  );
}
