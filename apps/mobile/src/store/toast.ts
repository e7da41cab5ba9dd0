import { create } from 'zustand';

export interface Toast {
  message: string;
  role: 'success' | 'danger';
}

interface ToastState {
  toast: Toast | null;
  footers: { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  footers: [],
}));

/** Keeps toasts above a footer of `height` until the returned function is called. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () =>
    useToastStore.setState(({ footers }) => ({
      footers: footers.filter((other) => other !== footer),
    }));
}

export function showSuccessToast(message: string): void {
  useToastStore.setState({ toast: { message, role: 'success' } });
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, role: 'danger' } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
