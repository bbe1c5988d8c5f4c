import { useTranslation } from 'react-i18next';
import {
  isPlaybackActive,
  playTrack,
  stopTrack,
  usePlayerStore,
  type PlayerState,
  type Track,
} from '../stores/player-store';

export interface TrackPlayback {
  /** Loading or playing. */
  isActive: boolean;
  isLoading: boolean;
  failureMessage: string | null;
  togglePlayback: () => void;
}

/** The player's state as far as it concerns `track`. It does not re-render on progress. */
export function useTrackPlayback(track: Track): TrackPlayback {
  const { t } = useTranslation();
  const isCurrent = (player: PlayerState): boolean =>
    player.track?.url === track.url && player.track.song.id === track.song.id;
  const isActive = usePlayerStore((player) => isCurrent(player) && isPlaybackActive(player));
  const isLoading = usePlayerStore((player) => isCurrent(player) && player.status === 'loading');
  const failure = usePlayerStore((player) => (isCurrent(player) ? player.failure : null));

  return {
    isActive,
    isLoading,
    failureMessage: failure && t(`player.failure.${failure}`),
    togglePlayback: () => (isActive ? stopTrack() : playTrack(track)),
  };
}
