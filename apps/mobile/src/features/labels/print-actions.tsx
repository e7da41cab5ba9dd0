import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Button, ButtonRow, SegmentedProgress } from '@/components/ui';
import { useFirm } from '@/features/session/context';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/store/toast';

import { LABELS_PER_PAGE, type Label } from './label';
import { buildSheetHtml } from './sheet-html';

type Destination = 'print' | 'share';

interface PrintActionsProps {
  labels: Label[];
  fileName: string;
}

/** Prints or shares `labels` as one PDF. Leaving the screen cancels the layout. */
export function PrintActions({
  labels,
  fileName,
}: PrintActionsProps): ReactNode {
  const { documents } = useServices();
  const firm = useFirm();
  const [completedFraction, setCompletedFraction] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const output = useMutation({
    async mutationFn(destination: Destination) {
      abortControllerRef.current = new AbortController();
      setCompletedFraction(0);
      const html = await buildSheetHtml(firm, labels, {
        signal: abortControllerRef.current.signal,
        onProgress: (count) => setCompletedFraction(count / labels.length),
      });
      if (html === null) return;
      setCompletedFraction(1);
      if (destination === 'print') await documents.printHtml(html);
      else await documents.sharePdf(html, fileName);
    },
    onError: () =>
      showErrorToast(
        labels.length > LABELS_PER_PAGE
          ? "Couldn't make the PDF. Try again, or select fewer lifts."
          : "Couldn't make the PDF. Try again.",
      ),
  });
  const activeDestination = output.isPending ? output.variables : null;
  const isEmpty = labels.length === 0;

  return (
    <>
      {output.isPending && labels.length > LABELS_PER_PAGE && (
        <SegmentedProgress
          label="Preparing labels"
          segments={[
            {
              completedCount: Math.round(completedFraction * 100),
              totalCount: 100,
            },
          ]}
        />
      )}
      <ButtonRow>
        <Button
          label="Share PDF"
          icon="share-outline"
          isBusy={activeDestination === 'share'}
          isDisabled={isEmpty || activeDestination === 'print'}
          onPress={() => output.mutate('share')}
        />
        <Button
          label="Print"
          icon="print"
          variant="primary"
          isBusy={activeDestination === 'print'}
          isDisabled={isEmpty || activeDestination === 'share'}
          onPress={() => output.mutate('print')}
        />
      </ButtonRow>
    </>
  );
}
