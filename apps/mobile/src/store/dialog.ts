import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends Confirmation {
  closeDialog: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({
  dialog: null,
}));

/** Shows a dialog, and resolves with whether the user confirmed. */
export function requestConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  dismissDialog();
  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...confirmation, closeDialog } });
  });
}

export function dismissDialog(): void {
  useDialogStore.getState().dialog?.closeDialog(false);
}
