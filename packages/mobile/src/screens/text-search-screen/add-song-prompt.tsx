import type { Song } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { LinkCard } from '../../components/card';
import { useOpenFoundSong } from '../../hooks/use-open-found-song';
import { showSuccessToast } from '../../stores/toast-store';
import { AddSongDialog } from './add-song-dialog';

export function AddSongPrompt({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('teach');
  const openSong = useOpenFoundSong();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    // Otherwise iOS restores the search field's keyboard when the dialog closes.
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function handleAdded(song: Song): void {
    setIsDialogOpen(false);
    showSuccessToast(t('addSong.done'));
    openSong(song);
  }

  return (
    <View className="pt-4">
      <LinkCard
        icon="plus"
        title={t('addSong.prompt')}
        description={t('addSong.promptHint')}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <AddSongDialog
          initialTitle={query}
          onAdded={handleAdded}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
