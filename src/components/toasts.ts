import { createStore } from 'zustand';

type ToastTone = 'info' | 'success' | 'error' | 'star';

interface ToastOptions {
  message: string;
  /** A second, quieter line. */
  detail?: string;
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
  durationMs?: number;
}

export interface Toast extends ToastOptions {
  id: number;
}

const MAX_TOAST_COUNT = 3;

/** Visible toasts, oldest first. */
export const toastStore = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

let nextToastId = 0;

function isDuplicate(toast: Toast, options: ToastOptions): boolean {
  return !toast.action && toast.message === options.message && toast.detail === options.detail;
}

/** Shows a toast. At the limit it evicts the oldest one without an action, so an Undo survives. */
export function showToast(options: ToastOptions): void {
  const toasts = toastStore.getState().toasts.filter((toast) => !isDuplicate(toast, options));
  if (toasts.length >= MAX_TOAST_COUNT) {
    const evictionIndex = toasts.findIndex((toast) => !toast.action);
    toasts.splice(Math.max(0, evictionIndex), 1);
  }
  toastStore.setState({ toasts: [...toasts, { ...options, id: nextToastId++ }] });
}

export function dismissToast(id: number): void {
  toastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
}

export function dismissAllToasts(): void {
  toastStore.setState({ toasts: [] });
}
