import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/query-content';
import {
  Badge,
  BadgeRow,
  Button,
  ButtonRow,
  navigateBack,
  Text,
} from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import { joinDetails } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { requestConfirmation } from '@/store/dialog';
import { removePhoto } from '@/sync/job-actions';

import { ImageViewer } from './image-viewer';
import { UPLOAD_APPEARANCES } from './photo-thumbnail';
import { usePhotoSource } from './use-image-source';

export function PhotoScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job, entries } = detail;
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const { engine } = useSession();
  const calendar = useCalendar();
  const source = usePhotoSource(job.id, photoId, 'full');
  const photo = job.photos.find((candidate) => candidate.id === photoId);
  if (!photo)
    return (
      <MissingRecordScreen
        title="Photo"
        message="This photo has been removed."
      />
    );
  const itemText =
    entries.find((entry) => entry.itemId === photo.itemId)?.text ??
    job.liftName;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo?',
      message: `It will be deleted from "${itemText}". You can't undo this.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      attemptLocalWrite(() => removePhoto(engine, job.id, photoId))
    )
      navigateBack();
  }

  return (
    <ImageViewer
      title="Photo"
      source={source}
      footer={
        <>
          <Text color="neutral" numberOfLines={2}>
            {joinDetails(formatDateTime(photo.takenAt, calendar), itemText)}
          </Text>
          <BadgeRow>
            <Badge {...UPLOAD_APPEARANCES[photo.uploadState]} />
          </BadgeRow>
          <ButtonRow>
            {canEditJob(detail) && (
              <Button
                label="Remove photo"
                icon="trash"
                variant="destructive"
                onPress={confirmRemoval}
              />
            )}
            {photo.uploadState === 'failed' && (
              <Button
                label="Retry"
                icon="refresh"
                variant="primary"
                onPress={() => engine.forceSync()}
              />
            )}
          </ButtonRow>
        </>
      }
    />
  );
}
