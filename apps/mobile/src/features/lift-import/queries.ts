import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import {
  importLifts,
  previewLiftImport,
  type ImportLiftsData,
  type ImportOptions,
  type ImportPreview,
  type ImportSummary,
  type Options,
} from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import { useSession } from '@/features/session/context';
import { useRefresh } from '@/features/session/use-refresh';
import type { ServerMutation } from '@/features/session/use-server-mutation';
import type { PickedDocument } from '@/services/types';

import { haveEqualHeaders } from './questions';

export const MAX_FILE_MEGABYTES = 10;

/** The server keeps no state, so every request carries both. */
interface Upload {
  file: PickedDocument;
  options: ImportOptions;
}

export interface PreviewedUpload extends Upload {
  preview: ImportPreview;
}

export interface PreviewRequest extends Upload {
  /** The upload that `file` replaces, as after correcting its problems. */
  replacedUpload?: PreviewedUpload;
}

function buildRequest(
  client: ApiClient,
  { file, options }: Upload,
): Options<ImportLiftsData, true> {
  if (file.blob.size > MAX_FILE_MEGABYTES * 1024 * 1024)
    throw new ApiError(413, {
      code: 'content_too_large',
      message: `A file can be at most ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
      details: {},
    });
  return {
    client,
    bodySerializer: serializeMultipart,
    body: { file: file.blob, importOptions: JSON.stringify(options) },
  };
}

async function fetchPreview(
  client: ApiClient,
  upload: Upload,
): Promise<PreviewedUpload> {
  const preview = await previewLiftImport(buildRequest(client, upload));
  return { ...upload, preview };
}

/** A file inherits the column and lift type answers of one with the same headers. */
export function usePreviewImport(): ServerMutation<
  PreviewedUpload,
  PreviewRequest
> {
  const { transferClient } = useSession();
  return useMutation({
    async mutationFn({ file, options, replacedUpload }: PreviewRequest) {
      const upload = await fetchPreview(transferClient, { file, options });
      if (
        !replacedUpload ||
        !haveEqualHeaders(replacedUpload.preview, upload.preview)
      )
        return upload;
      const { columns, liftTypes } = replacedUpload.options;
      return fetchPreview(transferClient, {
        file,
        options: { columns, liftTypes },
      });
    },
  });
}

export function useImportLifts(): ServerMutation<
  ImportSummary,
  PreviewedUpload
> {
  const { transferClient } = useSession();
  const refreshData = useRefresh();
  return useMutation({
    async mutationFn({ file, options, preview }: PreviewedUpload) {
      // After a clean preview, a new problem refuses the import instead of losing a row.
      const skipProblems = preview.problemCount > 0;
      const summary = await importLifts(
        buildRequest(transferClient, {
          file,
          options: { ...options, skipProblems },
        }),
      );
      // Awaited, because plans and labels select from the lifts on this phone.
      await refreshData();
      return summary;
    },
  });
}
