import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
}

export type ShowToast = (message: string, tone?: Toast['tone']) => void;

export interface ToastStore extends StoreApi<{ toasts: Toast[] }> {
  /** Callable outside React. A toast waits until a host is mounted. */
  showToast: ShowToast;
  dismissToast: (toast: Toast) => void;
}

const MAX_TOAST_COUNT = 3;

export function createToastStore(): ToastStore {
  const store = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));
  return {
    ...store,
    showToast: (message, tone = 'info') =>
      store.setState(({ toasts }) => {
        // A newer toast replaces a confirmation at once, but an error stays for its full duration.
        const errors = toasts.filter(
          (toast) => toast.tone === 'error' && toast.message !== message,
        );
        return { toasts: [...errors, { message, tone }].slice(-MAX_TOAST_COUNT) };
      }),
    dismissToast: (dismissedToast) =>
      store.setState(({ toasts }) => ({
        toasts: toasts.filter((toast) => toast !== dismissedToast),
      })),
  };
}
