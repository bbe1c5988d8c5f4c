import { LIMITS, type Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeepAwake } from '../../components/keep-awake';
import { IllustratedText } from '../../components/person-mode/illustrated-text';
import { CircleButton } from '../../components/person-mode/person-buttons';
import { Sleeve } from '../../components/sleeve';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useSongText } from '../../hooks/use-song-text';
import { isPlaybackActive, stopTrack, usePlayerStore } from '../../stores/player-store';

interface SongViewProps {
  song: Song;
  lyricLines: string[];
  /** Replaces the artist. */
  credit?: string;
}

/** Lyrics have no timestamps, so the pages of a long verse turn evenly over the preview. */
export function SongView({ song, lyricLines, credit }: SongViewProps): ReactNode {
  const { title, artist } = useSongText(song);
  const elapsedSeconds = usePlayerStore((player) =>
    isPlaybackActive(player) ? Math.floor(player.positionSeconds) : 0,
  );
  const caption = credit ?? (lyricLines.length === 0 ? artist : '');
  useAnnouncement(title);
  return (
    <IllustratedText
      content={{ title, caption, body: lyricLines.join('\n') }}
      progress={elapsedSeconds / LIMITS.previewSeconds}
      renderArtwork={(size) => <Sleeve song={song} size={size} />}
    />
  );
}

/** Stops whatever is playing, or else calls `onPlay`. The screen stays awake during playback. */
export function PlaybackButton({ onPlay }: { onPlay: () => void }): ReactNode {
  const { t } = useTranslation('personMode');
  const isActive = usePlayerStore(isPlaybackActive);
  const isLoading = usePlayerStore((player) => player.status === 'loading');
  const action = isActive ? 'stop' : 'play';
  return (
    <>
      <CircleButton
        label={t(action)}
        icon={action}
        isLoading={isLoading}
        onPress={isActive ? stopTrack : onPlay}
      />
      {isActive && <KeepAwake />}
    </>
  );
}
