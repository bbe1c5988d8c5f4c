import type { Take } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { deleteTake } from '../../services/api/take-queries';
import { stopSongPlayback } from '../../stores/player-store';
import { showSuccessToast } from '../../stores/toast-store';

export function DeleteTakeDialog({
  take,
  onClose,
}: {
  take: Take;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const deletion = useMutation({
    mutationFn: deleteTake,
    onSuccess() {
      if (take.recordingUrl !== null) stopSongPlayback(take.songId);
      showSuccessToast(t('deleteTake.done'));
    },
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('deleteTake.title')}
      message={t('deleteTake.message')}
      confirmLabel={t('common:delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(take.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
