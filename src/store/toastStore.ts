import { createStore, type StoreApi } from 'zustand';

const TOAST_DURATION_MS = { info: 3500, error: 6000 };

export type ToastTone = keyof typeof TOAST_DURATION_MS;
export type ShowToast = (message: string, tone?: ToastTone) => void;

export interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  /** Replaces the current toast. */
  showToast: ShowToast;
}

export function createToastStore(): StoreApi<ToastState> {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>(set => ({
    toast: null,
    showToast(message, tone = 'info') {
      clearTimeout(dismissTimer);
      set({ toast: { message, tone } });
      dismissTimer = setTimeout(() => set({ toast: null }), TOAST_DURATION_MS[tone]);
    },
  }));
}
