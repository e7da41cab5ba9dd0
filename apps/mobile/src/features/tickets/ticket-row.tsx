import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text } from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import type { TicketView } from '@/domain/ticket-view';
import { useCalendar } from '@/features/session/clock';
import { space } from '@/theme';

import { getTicketAppearance } from './ticket-status';

interface TicketRowProps {
  ticket: TicketView;
  isAuthorShown: boolean;
}

export function TicketRow({
  ticket,
  isAuthorShown,
}: TicketRowProps): ReactNode {
  const calendar = useCalendar();
  return (
    <Row
      isTruncated
      title={ticket.subject}
      subtitle={joinDetails(
        isAuthorShown && ticket.authorName,
        ticket.liftName,
        ticket.buildingName,
      )}
      onPress={() => router.navigate(`/tickets/${ticket.id}`)}
    >
      <View style={styles.status}>
        <Badge {...getTicketAppearance(ticket)} />
        <Text variant="caption" color="muted">
          {formatDateTime(ticket.updatedAt, calendar)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
