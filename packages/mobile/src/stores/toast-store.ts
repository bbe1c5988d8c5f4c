import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

export const useSuccessToastStore = create<{ message: string | null }>(() => ({ message: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Confirms a success. Errors are shown in place instead, because a toast disappears. */
export function showSuccessToast(message: string): void {
  clearTimeout(hideTimer);
  useSuccessToastStore.setState({ message });
  hideTimer = setTimeout(() => useSuccessToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
