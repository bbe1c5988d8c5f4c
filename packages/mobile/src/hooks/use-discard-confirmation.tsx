import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { Dialog } from '../components/dialog';

interface DiscardConfirmation {
  requestClose: () => void;
  /** Return it in place of the form's Dialog: iOS cannot show two dialogs at once. */
  confirmationDialog: ReactNode;
}

/** Asks before a dialog with typed text is closed. */
export function useDiscardConfirmation(
  hasChanges: boolean,
  onClose: () => void,
): DiscardConfirmation {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const resumeEditing = (): void => setIsConfirming(false);
  return {
    requestClose: () => (hasChanges ? setIsConfirming(true) : onClose()),
    confirmationDialog: isConfirming && (
      <Dialog isVisible title={t('draft.discardTitle')} onClose={resumeEditing}>
        <Button label={t('draft.keepWriting')} onPress={resumeEditing} />
        <Button label={t('discard')} variant="destructive" onPress={onClose} />
      </Dialog>
    ),
  };
}
