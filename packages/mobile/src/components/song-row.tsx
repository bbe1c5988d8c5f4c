import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSongText } from '../hooks/use-song-text';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { PlaybackError, PlayButton } from './play-button';
import { Sleeve } from './sleeve';
import { Text } from './text';

const SLEEVE_SIZE = 68;

interface SongRowProps {
  song: Song;
  onPress: (song: Song) => void;
  /** What the play button plays. The default is the preview, and null hides the button. */
  audioUrl?: string | null;
  /** Further lines beneath the artist. Screen readers speak their text as part of the row. */
  children?: ReactNode;
}

export function SongRow({
  song,
  onPress,
  audioUrl = song.previewUrl,
  children,
}: SongRowProps): ReactNode {
  const { title, byline } = useSongText(song);
  const isStacked = useIsStackedLayout();
  const track = audioUrl === null ? null : { url: audioUrl, song };
  return (
    <View className="gap-2 border-b border-divider py-3">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={() => onPress(song)}
          className={`flex-1 gap-3 active:opacity-70 ${isStacked ? 'flex-col' : 'flex-row items-center'}`}
        >
          <Sleeve song={song} size={SLEEVE_SIZE} />
          <View className="shrink grow">
            <Text color="primary" isBold>
              {title}
            </Text>
            {byline ? <Text variant="caption">{byline}</Text> : null}
            {children}
          </View>
        </Pressable>
        {track && (
          <View className={isStacked ? 'absolute right-0 top-0' : 'relative'}>
            <PlayButton track={track} />
          </View>
        )}
      </View>
      {track && <PlaybackError track={track} />}
    </View>
  );
}
