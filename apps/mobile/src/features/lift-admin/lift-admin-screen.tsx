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
              leading={<IconTile name="qr-code" />}
              title="Print labels"
              subtitle="QR labels on A4 sheets"
              onPress={() => router.navigate('/admin/lifts/labels')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
