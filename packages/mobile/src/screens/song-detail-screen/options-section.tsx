import type { Song } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ErrorText } from '../../components/error-text';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useErrorMessage } from '../../hooks/use-error-message';
import { setSongHidden, useSongDetail } from '../../services/api/song-queries';
import { useUser } from '../../stores/account-store';
import { removeFromAlbum } from '../../stores/album-actions';
import { useAlbumItem } from '../../stores/queue-overlay';
import { showSuccessToast } from '../../stores/toast-store';
import { DeleteSongButton } from './delete-song-button';

export function OptionsSection({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation('songDetail');
  const isOwner = useUser().role === 'owner';
  const isInAlbum = useAlbumItem(song.id) !== undefined;
  return (
    <Section title={t('options')}>
      <SuggestionToggle songId={song.id} />
      {isOwner && isInAlbum && <RemoveButton songId={song.id} />}
      <DeleteSongButton song={song} />
    </Section>
  );
}

function SuggestionToggle({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation('songDetail');
  const isHidden = useSongDetail(songId).data?.isHidden ?? false;
  const change = useMutation({
    mutationFn: (shouldHide: boolean) => setSongHidden(songId, shouldHide),
    onSuccess: (_result, shouldHide) =>
      showSuccessToast(t(shouldHide ? 'hide.done' : 'hide.restored')),
  });
  const errorMessage = useErrorMessage(change.error);
  return (
    <>
      <Text variant="caption">{t(isHidden ? 'hide.active' : 'hide.hint')}</Text>
      <Button
        label={t(isHidden ? 'hide.restore' : 'hide.action')}
        variant="secondary"
        isBusy={change.isPending}
        onPress={() => change.mutate(!isHidden)}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}

function RemoveButton({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation(['album', 'common']);
  const { openDialog, dialogProps } = useConfirmedAction(
    () => removeFromAlbum(songId),
    t('remove.done'),
  );
  return (
    <>
      <Button label={t('remove.action')} variant="destructive" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}
