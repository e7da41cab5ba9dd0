import type { ReactNode } from 'react';

import { requestConfirmation } from '@/store/dialog';

import { Button } from '../ui';

interface DeleteButtonProps {
  label: string;
  /** Completes the dialog's title, "Delete …?". */
  recordName: string;
  consequence: string;
  isBusy: boolean;
  isCompact?: boolean;
  onConfirm: () => void;
}

export function DeleteButton({
  recordName,
  consequence,
  onConfirm,
  ...buttonProps
}: DeleteButtonProps): ReactNode {
  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${recordName}?`,
      message: consequence,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button
      {...buttonProps}
      icon="trash"
      variant="destructive"
      onPress={confirmDeletion}
    />
  );
}
