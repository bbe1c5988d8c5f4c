import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showSuccessToast } from '../stores/toast-store';

interface ConfirmedAction {
  openDialog: () => void;
  /** Spread these onto a ConfirmDialog. */
  dialogProps: {
    isVisible: boolean;
    isBusy: boolean;
    error: Error | null;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** Runs `action` after a confirmation. The dialog stays open until the outcome is known. */
export function useConfirmedAction(
  action: () => Promise<void>,
  successMessage?: string,
): ConfirmedAction {
  const [isVisible, setIsVisible] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => action(),
    onSuccess() {
      setIsVisible(false);
      if (successMessage) showSuccessToast(successMessage);
    },
  });
  return {
    openDialog() {
      reset();
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      isBusy: isPending,
      error,
      onConfirm: mutate,
      onClose() {
        if (!isPending) setIsVisible(false);
      },
    },
  };
}
