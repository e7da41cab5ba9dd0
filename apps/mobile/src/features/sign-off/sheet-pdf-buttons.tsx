import type { ReactNode } from 'react';

import { useSession } from '@/features/session/context';
import { useServices } from '@/services/context';
import { fetchSheetDocument } from '@/sync/remote-sign-off';

import { ExportButtons } from './export-buttons';

export function SheetPdfButtons({ jobId }: { jobId: string }): ReactNode {
  const { engine } = useSession();
  const { documents } = useServices();
  return (
    <ExportButtons
      fetchData={() => fetchSheetDocument(engine, jobId)}
      offlineMessage="The PDF needs a connection."
      actions={[
        {
          label: 'Share PDF',
          icon: 'share-outline',
          exportData: ({ html, fileName }) =>
            documents.sharePdf(html, fileName),
          failureMessage: "Couldn't share the PDF. Try again.",
        },
        {
          label: 'Print',
          icon: 'print',
          exportData: ({ html }) => documents.printHtml(html),
          failureMessage: "Couldn't print the job sheet. Try again.",
        },
      ]}
    />
  );
}
