import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraUnavailableState } from '@/components/camera/camera-unavailable-state';
import { TorchButton } from '@/components/camera/torch-button';
import { MissingRecordScreen } from '@/components/query-content';
import {
  Button,
  ButtonRow,
  DarkScheme,
  Header,
  navigateBack,
  Screen,
  ScrollContent,
  Text,
  Toolbar,
} from '@/components/ui';
import type { ChecklistEntry } from '@/domain/checklist';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/limits';
import { useSession } from '@/features/session/context';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { useServices } from '@/services/context';
import type { CaptureHandle } from '@/services/types';
import { showErrorToast } from '@/store/toast';
import { addPhoto } from '@/sync/job-actions';

export function CameraScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const entry = detail.entries.find((candidate) => candidate.itemId === itemId);
  if (!entry || !canEditJob(detail)) {
    return (
      <MissingRecordScreen
        title="Add photo"
        message="Photos can no longer be added to this job."
      />
    );
  }
  return (
    <DarkScheme>
      <PhotoCapture jobId={detail.job.id} entry={entry} />
    </DarkScheme>
  );
}

function PhotoCapture({
  jobId,
  entry,
}: {
  jobId: string;
  entry: ChecklistEntry;
}): ReactNode {
  const { camera, images } = useServices();
  const { engine } = useSession();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const captureRef = useRef<CaptureHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);

  async function getPhotoUris(source: 'camera' | 'library'): Promise<string[]> {
    if (source === 'library')
      return images.pickPhotos(MAX_PHOTOS_PER_ITEM - entry.photos.length);
    return captureRef.current ? [await captureRef.current.takePhoto()] : [];
  }

  const save = useMutation({
    async mutationFn(source: 'camera' | 'library') {
      const uris = await getPhotoUris(source);
      for (const uri of uris) await addPhoto(engine, jobId, entry.itemId, uri);
      return uris.length;
    },
    onError: () =>
      showErrorToast(
        "The photo wasn't saved. Check the phone's free space and try again.",
      ),
  });

  function savePhotos(source: 'camera' | 'library'): void {
    if (save.isPending || entry.photos.length >= MAX_PHOTOS_PER_ITEM) return;
    save.mutate(source, {
      onSuccess(photoCount) {
        if (photoCount > 0) navigateBack();
      },
    });
  }

  const busySource = save.isPending ? save.variables : null;
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            label="From library"
            icon="images"
            variant={access.isUnavailable ? 'primary' : 'secondary'}
            isBusy={busySource === 'library'}
            onPress={() => savePhotos('library')}
          />
          {!access.isUnavailable && (
            <Button
              label="Take photo"
              icon="camera"
              variant="primary"
              isBusy={busySource === 'camera'}
              isDisabled={!isCameraReady}
              onPress={() => savePhotos('camera')}
            />
          )}
        </ButtonRow>
      }
    >
      <Header
        title="Add photo"
        action={
          access.status === 'granted' && (
            <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          )
        }
      />
      <Toolbar>
        <Text color="neutral" align="center" numberOfLines={2}>
          {entry.text}
        </Text>
      </Toolbar>
      {access.isUnavailable ? (
        <ScrollContent>
          <CameraUnavailableState
            access={access}
            purpose="photograph defects"
            alternative="You can still add photos from your library."
          />
        </ScrollContent>
      ) : (
        <View style={styles.viewfinder}>
          {isFocused && access.status === 'granted' && (
            <camera.CaptureView
              ref={captureRef}
              isTorchOn={isTorchOn}
              onReady={() => setIsCameraReady(true)}
              onError={access.reportFailure}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
});
