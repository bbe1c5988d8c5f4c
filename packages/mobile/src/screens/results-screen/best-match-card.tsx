import type { Candidate } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { SongHero } from '../../components/song-hero';
import { Text } from '../../components/text';
import { useOpenFoundSong } from '../../hooks/use-open-found-song';
import { useSongText } from '../../hooks/use-song-text';
import { useTrackPlayback } from '../../hooks/use-track-playback';
import { getCandidateSong } from '../../stores/hum-store';
import type { Track } from '../../stores/player-store';

/** A confident first candidate, shown large. */
export function BestMatchCard({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const openSong = useOpenFoundSong();
  const song = getCandidateSong(candidate);
  const url = candidate.previewUrl ?? candidate.recordingUrl;
  return (
    <View role="listitem" className="gap-3 rounded-card border border-frame bg-card p-3">
      <Pressable role="button" onPress={() => openSong(song)} className="pt-2 active:opacity-70">
        <SongHero song={song} />
        <Text variant="label" className="text-center">
          {t('confidence', { percent: Math.round(candidate.confidence) })}
        </Text>
      </Pressable>
      {url === null ? (
        <Text variant="caption" className="text-center">
          {t('common:player.noPreview')}
        </Text>
      ) : (
        <PlaybackControl track={{ url, song }} />
      )}
      <Button label={t('openSong')} variant="secondary" onPress={() => openSong(song)} />
    </View>
  );
}

function PlaybackControl({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation();
  const { title } = useSongText(track.song);
  const { isActive, failureMessage, togglePlayback } = useTrackPlayback(track);
  const action = isActive ? 'stop' : 'play';
  return (
    <>
      <Button
        label={t(`player.${action}`)}
        accessibilityLabel={t(`player.${action}Song`, { title })}
        icon={action}
        onPress={togglePlayback}
      />
      <ErrorText message={failureMessage} />
    </>
  );
}
