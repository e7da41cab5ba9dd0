import type { CsvExport } from '@/api/generated';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/store/toast';

/** Returns a function that opens the share sheet, and reports its own failure. */
export function useShareCsv(): (file: CsvExport) => Promise<void> {
  const { documents } = useServices();
  return ({ content, fileName }) =>
    documents
      .shareCsv(content, fileName)
      .catch(() =>
        showErrorToast(
          "Couldn't share the file. Check this phone's free space and try again.",
        ),
      );
}
