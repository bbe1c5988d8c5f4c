import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message';
import { Button } from './button';
import { Dialog } from './dialog';
import { ErrorText } from './error-text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action. */
  error?: Error | null;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  error = null,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);
  return (
    <Dialog {...dialogProps}>
      <ErrorText message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}
