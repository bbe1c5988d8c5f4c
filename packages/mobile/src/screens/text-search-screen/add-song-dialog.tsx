import type { Song } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { ErrorText } from '../../components/error-text';
import { TextField } from '../../components/text-field';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { useErrorMessage } from '../../hooks/use-error-message';
import { addFamilySong } from '../../services/api/take-queries';
import { useSongForm } from './use-song-form';

interface AddSongDialogProps {
  initialTitle: string;
  onAdded: (song: Song) => void;
  onClose: () => void;
}

export function AddSongDialog({ initialTitle, onAdded, onClose }: AddSongDialogProps): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const { draft, errors, updateDraft, validateSong } = useSongForm(initialTitle);
  const creation = useMutation({ mutationFn: addFamilySong });
  const errorMessage = useErrorMessage(creation.error);
  const hasChanges = draft.title !== initialTitle || draft.artist !== '' || draft.year !== '';
  const { requestClose, confirmationDialog } = useDiscardConfirmation(hasChanges, onClose);

  function submitSong(): void {
    const request = validateSong();
    if (request) creation.mutate(request, { onSuccess: onAdded });
  }

  if (confirmationDialog) return confirmationDialog;
  return (
    <Dialog isVisible title={t('addSong.prompt')} onClose={requestClose}>
      <TextField
        label={t('addSong.songTitle')}
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => updateDraft({ title })}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        label={t('addSong.artist')}
        value={draft.artist}
        error={errors.artist}
        onChangeText={(artist) => updateDraft({ artist })}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        label={t('addSong.year')}
        hint={t('addSong.yearHint')}
        value={draft.year}
        error={errors.year}
        onChangeText={(year) => updateDraft({ year })}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitSong}
      />
      <ErrorText message={errorMessage} />
      <Button label={t('addSong.submit')} isBusy={creation.isPending} onPress={submitSong} />
      <Button label={t('common:cancel')} variant="secondary" onPress={requestClose} />
    </Dialog>
  );
}
