import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '@/components/ui';

export function LiftAdminScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Manage lifts" />
      <ScrollContent>
        <Section title="Add">
          <RowGroup>
            <Row
              leading={<IconTile name="add" colorRole="accent" />}
              title="Add a lift"
              subtitle="In a new or an existing building"
              onPress={() => router.navigate('/admin/lifts/new')}
            />
            <Row
              leading={<IconTile name="document-attach" colorRole="accent" />}
              title="Import lifts"
              subtitle="From an Excel or CSV spreadsheet"
              onPress={() => router.navigate('/admin/lifts/import')}
            />
          </RowGroup>
        </Section>
        <Section title="Your lifts">
          <RowGroup>
            <Row
              leading={<IconTile name="business" />}
              title="Lift registry"
              subtitle="Edit, suspend or delete a lift"
              onPress={() => router.dismissTo('/lifts')}
            />
            <Row
              leading={<IconTile name="repeat" />}
              title="Plan many lifts"
              subtitle="Give them repeating visits in one go"
              onPress={() => router.navigate('/admin/plans/bulk')}
            />
            <Row
              leading={<IconTile name="qr-code" />}
              title="Print labels"
              subtitle="QR labels on A4 sheets"
              onPress={() => router.navigate('/admin/lifts/labels')}
            />
            <Row
              leading={<IconTile name="share" />}
              title="Export records"
              subtitle="Lifts, jobs and defects, for Excel"
              onPress={() => router.navigate('/admin/export')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
