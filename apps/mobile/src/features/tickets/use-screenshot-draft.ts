import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/features/session/context';
import { showErrorToast } from '@/store/toast';
import {
  deleteScreenshotFile,
  storeScreenshotFile,
} from '@/sync/screenshot-files';

export interface ScreenshotDraft {
  fileId: string | null;
  isPicking: boolean;
  pickScreenshot: () => void;
  removeScreenshot: () => void;
}

/** Owns a form's screenshot file until `isQueued` hands it over to the outbox. */
export function useScreenshotDraft(isQueued: boolean): ScreenshotDraft {
  const { context } = useSession().engine;
  const [fileId, setFileId] = useState<string | null>(null);

  const releaseFile = useEffectEvent((releasedFileId: string) => {
    if (!isQueued) deleteScreenshotFile(context, releasedFileId);
  });
  useEffect(() => {
    if (!fileId) return;
    return () => releaseFile(fileId);
  }, [fileId]);

  const pick = useMutation({
    async mutationFn() {
      const [uri] = await context.images.pickPhotos(1);
      if (uri) setFileId(await storeScreenshotFile(context, uri));
    },
    onError: () =>
      showErrorToast(
        "The screenshot wasn't added. Check the phone's free space, or try another image.",
      ),
  });

  return {
    fileId,
    isPicking: pick.isPending,
    pickScreenshot: () => pick.mutate(),
    removeScreenshot: () => setFileId(null),
  };
}
