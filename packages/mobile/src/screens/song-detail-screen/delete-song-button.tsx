import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useAppNavigation } from '../../navigation/routes';
import { useSongDetail } from '../../services/api/song-queries';
import { deleteFamilySong } from '../../services/api/take-queries';
import { getFailureReason } from '../../services/errors/app-error';
import { useUser } from '../../stores/account-store';
import { stopSongPlayback } from '../../stores/player-store';

/** Shown for a song that the family added, to the member who added it and to the owner. */
export function DeleteSongButton({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const navigation = useAppNavigation();
  const user = useUser();
  const addedByUserId = useSongDetail(song.id).data?.addedByUserId;
  const { openDialog, dialogProps } = useConfirmedAction(deleteSong, t('deleteSong.done'));
  const isForbidden = getFailureReason(dialogProps.error) === 'forbidden';

  async function deleteSong(): Promise<void> {
    await deleteFamilySong(song.id);
    stopSongPlayback(song.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  const canDelete = song.isFamilySong && (user.role === 'owner' || addedByUserId === user.id);
  if (!canDelete) return null;
  return (
    <>
      <Button label={t('deleteSong.action')} variant="destructive" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t('deleteSong.title')}
        message={
          isForbidden ? t('deleteSong.forbidden') : t('deleteSong.message', { title: song.title })
        }
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
