import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContactResponse } from '@/api/generated';
import {
  ActionRow,
  PlaceholderRow,
  Row,
  RowGroup,
  Section,
  Text,
} from '@/components/ui';
import { space } from '@/theme';

import { CallButton } from './call-button';

interface ContactsSectionProps {
  buildingId: string;
  contacts: ContactResponse[];
}

export function ContactsSection({
  buildingId,
  contacts,
}: ContactsSectionProps): ReactNode {
  return (
    <Section title="Contacts">
      <RowGroup>
        {contacts.length === 0 && (
          <PlaceholderRow text="No one to sign job sheets yet." />
        )}
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        <ActionRow
          title="Add a contact"
          icon="add"
          onPress={() =>
            router.navigate(`/admin/buildings/${buildingId}/new-contact`)
          }
        />
      </RowGroup>
    </Section>
  );
}

function ContactRow({ contact }: { contact: ContactResponse }): ReactNode {
  const { id, name, email, phone } = contact;
  // The call button is beside the row, because VoiceOver cannot reach a nested button.
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Row
          isTruncated
          title={name}
          subtitle={email}
          onPress={() => router.navigate(`/admin/contacts/${id}`)}
        >
          {phone ? (
            <Text variant="caption" color="muted">
              {phone}
            </Text>
          ) : null}
        </Row>
      </View>
      {phone ? (
        <View style={styles.call}>
          <CallButton name={name} phone={phone} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  call: {
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
});
