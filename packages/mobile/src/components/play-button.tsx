import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSongText } from '../hooks/use-song-text';
import { useTrackPlayback } from '../hooks/use-track-playback';
import type { Track } from '../stores/player-store';
import { ErrorText } from './error-text';
import { IconButton } from './icon-button';

export function PlayButton({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const { title } = useSongText(track.song);
  const { isActive, isLoading, togglePlayback } = useTrackPlayback(track);
  return (
    <IconButton
      icon={isActive ? 'stop' : 'play'}
      label={t(isActive ? 'player.stop' : 'player.play')}
      accessibilityLabel={t(isActive ? 'player.stopSong' : 'player.playSong', { title })}
      isFilled={isActive}
      isLoading={isLoading}
      onPress={togglePlayback}
    />
  );
}

/** Explains why `track` did not play. Renders nothing otherwise. */
export function PlaybackError({ track }: { track: Track }): ReactNode {
  const { failureMessage } = useTrackPlayback(track);
  return <ErrorText message={failureMessage} />;
}
