import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import {
  exportDefects,
  exportJobs,
  exportLifts,
  type CsvExport,
} from '@/api/generated';
import { useSession } from '@/features/session/context';
import type { ServerMutation } from '@/features/session/use-server-mutation';

import { useShareCsv } from './use-share-csv';

export interface ExportRequest {
  kind: 'lifts' | 'jobs' | 'defects';
  /** The dates apply only to jobs. */
  dateFrom?: string;
  dateTo?: string;
}

function fetchExport(
  client: ApiClient,
  { kind, ...query }: ExportRequest,
): Promise<CsvExport> {
  switch (kind) {
    case 'lifts':
      return exportLifts({ client });
    case 'jobs':
      return exportJobs({ client, query });
    case 'defects':
      return exportDefects({ client });
  }
}

/** Downloads an export and shares it, unless it holds only the header row. */
export function useExport(): ServerMutation<
  { isEmpty: boolean },
  ExportRequest
> {
  const { transferClient } = useSession();
  const shareCsv = useShareCsv();
  return useMutation({
    async mutationFn(request: ExportRequest) {
      const file = await fetchExport(transferClient, request);
      const isEmpty = !file.content.trimEnd().includes('\n');
      if (!isEmpty) await shareCsv(file);
      return { isEmpty };
    },
  });
}
