import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, FieldFrame, IconButton } from '@/components/ui';
import { space } from '@/theme';

import { ScreenshotThumbnail } from './screenshot-thumbnail';
import type { ScreenshotDraft } from './use-screenshot-draft';

interface ScreenshotFieldProps {
  ticketId: string;
  draft: ScreenshotDraft;
}

export function ScreenshotField({
  ticketId,
  draft,
}: ScreenshotFieldProps): ReactNode {
  return (
    <FieldFrame label="Screenshot (optional)">
      {draft.fileId ? (
        <Card style={styles.card}>
          <View style={styles.thumbnail}>
            <ScreenshotThumbnail ticketId={ticketId} fileId={draft.fileId} />
          </View>
          <IconButton
            icon="trash"
            label="Remove screenshot"
            color="danger"
            onPress={draft.removeScreenshot}
          />
        </Card>
      ) : (
        <Button
          label="Add screenshot"
          icon="images"
          isBusy={draft.isPicking}
          onPress={draft.pickScreenshot}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  thumbnail: { flex: 1 },
});
