import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { ApiError, isRefusal } from '@/api/errors';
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

import { findMapping, hasMapping, type MappingStore } from './saved-mappings';

export const MAX_FILE_MEGABYTES = 10;

/** The server keeps no state, so every request carries both. */
export interface Upload {
  file: PickedDocument;
  options: ImportOptions;
}

export interface PreviewedUpload extends Upload {
  preview: ImportPreview;
  /** Whether this request added a saved mapping to `options`. */
  isMappingRestored?: boolean;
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
  { file, options }: Upload,
): Promise<PreviewedUpload> {
  const preview = await previewLiftImport(
    buildRequest(client, { file, options }),
  );
  return { file, options, preview };
}

/** A file or a sheet without a mapping gets the one that is saved for its headers. */
export function usePreviewImport(
  mappingStore: MappingStore,
): ServerMutation<PreviewedUpload, Upload> {
  const { transferClient } = useSession();
  return useMutation({
    async mutationFn(request: Upload) {
      const upload = await fetchPreview(transferClient, request);
      return hasMapping(upload.options)
        ? upload
        : restoreMapping(transferClient, mappingStore, upload);
    },
  });
}

async function restoreMapping(
  client: ApiClient,
  mappingStore: MappingStore,
  upload: PreviewedUpload,
): Promise<PreviewedUpload> {
  const mapping = findMapping(mappingStore, upload.preview);
  if (!mapping) return upload;
  const options = { ...upload.options, ...mapping };
  try {
    const mappedUpload = await fetchPreview(client, { ...upload, options });
    return { ...mappedUpload, isMappingRestored: true };
  } catch (error) {
    // The admin could not otherwise reach the questions to correct the mapping.
    if (isRefusal(error)) return upload;
    throw error;
  }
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
