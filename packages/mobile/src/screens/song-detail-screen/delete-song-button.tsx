import type { Song } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useAppNavigation } from '../../navigation/routes';
import { useSongDetail } from '../../services/api/song-queries';
import { deleteFamilySong } from '../../services/api/take-queries';
import { getFailureReason } from '../../services/errors/app-error';
import { useUser } from '../../stores/account-store';
import { stopSongPlayback } from '../../stores/player-store';
import { showSuccessToast } from '../../stores/toast-store';

/** Shown for a song that the family added, to the member who added it and to the owner. */
export function DeleteSongButton({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const navigation = useAppNavigation();
  const user = useUser();
  const addedByUserId = useSongDetail(song.id).data?.addedByUserId;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: deleteFamilySong, onSuccess: handleDeleted });
  const isForbidden = getFailureReason(deletion.error) === 'forbidden';

  function handleDeleted(): void {
    setIsConfirming(false);
    stopSongPlayback(song.id);
    showSuccessToast(t('deleteSong.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  const canDelete = song.isFamilySong && (user.role === 'owner' || addedByUserId === user.id);
  if (!canDelete) return null;
  return (
    <>
      <Button
        label={t('deleteSong.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('deleteSong.title')}
        message={
          isForbidden ? t('deleteSong.forbidden') : t('deleteSong.message', { title: song.title })
        }
        confirmLabel={t('common:delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(song.id)}
        onClose={closeDialog}
      />
    </>
  );
}
