import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, TextField } from '@/components/ui';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { contentColumn, space } from '@/theme';

interface ReplyBoxProps {
  placeholder: string;
  /** Throws if the reply could not be stored. */
  onSend: (text: string) => void;
}

export function ReplyBox({ placeholder, onSend }: ReplyBoxProps): ReactNode {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  useDiscardPrompt(trimmedText !== '');

  function sendReply(): void {
    if (attemptLocalWrite(() => onSend(trimmedText))) setText('');
  }

  return (
    <View>
      <Divider />
      <View style={[contentColumn, styles.row]}>
        <View style={styles.field}>
          <TextField
            label="Reply"
            isLabelHidden
            placeholder={placeholder}
            multiline
            value={text}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon="send"
          label="Send reply"
          fill="primary"
          color="onPrimary"
          isDisabled={trimmedText === ''}
          onPress={sendReply}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingVertical: space.md,
  },
  field: { flex: 1 },
});
