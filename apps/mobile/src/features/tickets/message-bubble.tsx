import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text } from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import type { TicketMessage } from '@/domain/ticket-view';
import { useCalendar } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import { space, useTint } from '@/theme';

import { UNSENT_APPEARANCES } from './ticket-status';

interface MessageBubbleProps {
  message: Omit<TicketMessage, 'id' | 'text'>;
  children: ReactNode;
}

export function MessageBubble({
  message: { uid, authorName, at, sendState },
  children,
}: MessageBubbleProps): ReactNode {
  const calendar = useCalendar();
  const ownTint = useTint('accent');
  const isOwn = uid === useSession().userId;
  return (
    <View style={[styles.message, isOwn ? styles.own : styles.received]}>
      <Text variant="caption" color="muted">
        {joinDetails(isOwn ? 'You' : authorName, formatDateTime(at, calendar))}
      </Text>
      <Card style={[styles.bubble, isOwn && { backgroundColor: ownTint }]}>
        {children}
      </Card>
      {sendState !== 'sent' && <Badge {...UNSENT_APPEARANCES[sendState]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.xs },
  own: { alignItems: 'flex-end', paddingLeft: space.xxxl },
  received: { alignItems: 'flex-start', paddingRight: space.xxxl },
  bubble: { maxWidth: '100%', padding: space.md },
});
