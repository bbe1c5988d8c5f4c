import type { Candidate } from '@anouta/core';
import { useEffect, type ReactNode } from 'react';
import { MenuButton, PersonScreen } from '../../components/person-mode/person-screen';
import { useSongDetail } from '../../services/api/song-queries';
import { getCandidateSong } from '../../stores/hum-store';
import { isPlaybackActive, playTrack, stopTrack, usePlayerStore } from '../../stores/player-store';
import { useLanguage } from '../../stores/preferences-store';
import { PlaybackButton, SongView } from './song-view';
import { SongsButton } from './songs-button';
import { SongsInvitation } from './songs-invitation';

export function VoiceMatch({ candidate }: { candidate: Candidate }): ReactNode {
  const song = getCandidateSong(candidate);
  const url = candidate.previewUrl ?? candidate.recordingUrl;
  const language = useLanguage();
  const verses = useSongDetail(song.id).data?.lyrics ?? [];
  const verse = verses.find((lyrics) => lyrics.language === language) ?? verses.at(0);
  const isPlaying = usePlayerStore(isPlaybackActive);
  const hasPlaybackFailed = usePlayerStore((player) => player.status === 'failed');
  useEffect(() => stopTrack, []);

  if (hasPlaybackFailed) return <SongsInvitation />;
  return (
    <PersonScreen>
      <MenuButton />
      <SongView song={song} lyricLines={isPlaying && verse ? verse.lines : []} />
      {url === null ? <SongsButton /> : <PlaybackButton onPlay={() => playTrack({ url, song })} />}
    </PersonScreen>
  );
}
