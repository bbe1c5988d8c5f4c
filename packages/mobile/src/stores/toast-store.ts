import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Confirms a success. Errors are shown in place instead, because a toast disappears. */
export function showToast(message: string): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ message });
  hideTimer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
