import { create } from 'zustand';

export interface Toast {
  message: string;
  role: 'success' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showSuccessToast(message: string): void {
  useToastStore.setState({ toast: { message, role: 'success' } });
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, role: 'danger' } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
