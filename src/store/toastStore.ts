import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** The error that `message` reports. */
  cause?: unknown;
}

export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function isFailureToast(toast: Toast): boolean {
  return 'cause' in toast;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    ...store,
    showToast: (toast) => store.setState({ toast }),
    hideToast: () => store.setState({ toast: null }),
  };
}
