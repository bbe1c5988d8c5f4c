import { LIMITS, type Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSongText } from '../hooks/use-song-text';
import { isPlaybackActive, usePlayerStore, type Track } from '../stores/player-store';
import { PlayButton } from './play-button';
import { ProgressBar } from './progress-bar';
import { Sleeve } from './sleeve';
import { Text } from './text';

interface MiniPlayerProps {
  onPressSong: (song: Song) => void;
}

/** Sits above the tabs while a track loads or plays. */
export function MiniPlayer({ onPressSong }: MiniPlayerProps): ReactNode {
  const track = usePlayerStore((player) => (isPlaybackActive(player) ? player.track : null));
  return track && <ActiveTrackBar track={track} onPressSong={onPressSong} />;
}

function ActiveTrackBar({ track, onPressSong }: MiniPlayerProps & { track: Track }): ReactNode {
  const { t } = useTranslation();
  const { title } = useSongText(track.song);
  const positionSeconds = usePlayerStore((player) => player.positionSeconds);
  return (
    <View role="region" aria-label={t('player.nowPlaying')} className="bg-input">
      <ProgressBar ratio={positionSeconds / LIMITS.previewSeconds} />
      <View className="flex-row items-center gap-2 px-gutter pb-0.5 pt-1.5">
        <Pressable
          role="button"
          aria-label={t('player.openSong', { title })}
          onPress={() => onPressSong(track.song)}
          className="min-h-target flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <Sleeve song={track.song} size={52} />
          <Text variant="toolbar" className="flex-1">
            {title}
          </Text>
        </Pressable>
        <PlayButton track={track} />
      </View>
    </View>
  );
}
