import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  IconTile,
  Row,
  Text,
  type StatusAppearance,
} from '@/components/ui';
import { isUnsentDefect, type Defect } from '@/domain/defects';
import {
  PhotoPreview,
  THUMBNAIL_SIZE,
} from '@/features/photos/photo-thumbnail';
import { useCalendar } from '@/features/session/clock';
import { space } from '@/theme';

import {
  formatDayPhrase,
  FIXED_APPEARANCE,
  getDefectTitles,
  SEVERITY_APPEARANCES,
} from './defect-display';

/** A badge and a caption, for the last line of a row. */
export function StatusLine({
  appearance,
  caption,
}: {
  appearance: StatusAppearance;
  caption?: string;
}): ReactNode {
  return (
    <View style={styles.statusLine}>
      <Badge {...appearance} />
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface DefectRowProps {
  defect: Defect;
  isFixed?: boolean;
  canOpen?: boolean;
  canTruncate?: boolean;
}

export function DefectRow({
  defect,
  isFixed,
  canOpen = true,
  canTruncate = true,
}: DefectRowProps): ReactNode {
  const calendar = useCalendar();
  const appearance = isFixed
    ? FIXED_APPEARANCE
    : SEVERITY_APPEARANCES[defect.severity];
  const isPressable = canOpen && !isUnsentDefect(defect);
  const photoId = defect.photoIds?.[0];
  return (
    <Row
      leading={
        photoId && defect.lastJobId ? (
          <PhotoPreview jobId={defect.lastJobId} photoId={photoId} />
        ) : (
          <IconTile
            name={appearance.icon}
            colorRole={appearance.colorRole}
            size={THUMBNAIL_SIZE}
          />
        )
      }
      {...getDefectTitles(defect)}
      isTruncated={canTruncate && isPressable}
      onPress={
        isPressable ? () => router.navigate(`/defects/${defect.id}`) : undefined
      }
    >
      <StatusLine
        appearance={appearance}
        caption={`Found ${formatDayPhrase(defect.firstFoundAt, calendar)}`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingTop: space.xs,
  },
});
