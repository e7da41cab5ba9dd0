import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, ButtonRow, type IconName } from '@/components/ui';
import { showErrorToast } from '@/store/toast';

import { OfflineNotice } from './offline-notice';
import { SignOffError } from './sign-off-error';

interface ExportAction<Data> {
  label: string;
  icon: IconName;
  exportData: (data: Data) => Promise<void>;
  /** Shown if `exportData` rejects. */
  failureMessage: string;
}

interface ExportButtonsProps<Data> {
  fetchData: () => Promise<Data>;
  actions: ExportAction<Data>[];
  offlineMessage: string;
}

/** Buttons that fetch data from the server and pass it to another app. */
export function ExportButtons<Data>({
  fetchData,
  actions,
  offlineMessage,
}: ExportButtonsProps<Data>): ReactNode {
  const request = useMutation({
    async mutationFn(action: ExportAction<Data>) {
      const data = await fetchData();
      try {
        await action.exportData(data);
      } catch (error) {
        console.warn(`export action "${action.label}" failed`, error);
        showErrorToast(action.failureMessage);
      }
    },
  });
  const busyLabel = request.isPending ? request.variables.label : null;

  return (
    <>
      <ButtonRow>
        {actions.map((action) => (
          <Button
            key={action.label}
            label={action.label}
            icon={action.icon}
            isCompact
            isBusy={action.label === busyLabel}
            isDisabled={request.isPending && action.label !== busyLabel}
            onPress={() => request.mutate(action)}
          />
        ))}
      </ButtonRow>
      {request.error ? (
        <SignOffError error={request.error} />
      ) : (
        <OfflineNotice text={offlineMessage} />
      )}
    </>
  );
}
