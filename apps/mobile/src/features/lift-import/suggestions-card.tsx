import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { space } from '@/theme';

interface Suggestion {
  /** The file's column or lift type. */
  source: string;
  detail: string;
  /** Our field or lift type. */
  target: string;
}

interface SuggestionsCardProps {
  suggestions: Suggestion[];
  onAccept: () => void;
}

/** Lists the matches that the server suggests. Renders nothing without any. */
export function SuggestionsCard({
  suggestions,
  onAccept,
}: SuggestionsCardProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="label" color="accent">
        Suggested
      </Text>
      {suggestions.map(({ source, detail, target }) => (
        <View
          key={`${source}:${target}`}
          accessible
          aria-label={`${source}, ${detail}, as ${target}`}
          style={styles.row}
        >
          <View style={styles.source}>
            <Text>{source}</Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          </View>
          <Icon name="arrow-forward" size={16} color="muted" />
          <Text variant="bodyStrong" style={styles.target}>
            {target}
          </Text>
        </View>
      ))}
      <Button
        label={`Accept ${formatCount(suggestions.length, 'suggestion')}`}
        icon="checkmark"
        onPress={onAccept}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  source: { flex: 5 },
  target: { flex: 3 },
});
