import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useArtworkSize } from '../hooks/use-artwork-size';
import { useSongText } from '../hooks/use-song-text';
import { Sleeve } from './sleeve';
import { Text } from './text';

const SLEEVE_HEIGHT_RATIO = 0.23;

export function SongHero({ song }: { song: Song }): ReactNode {
  const sleeveSize = useArtworkSize(SLEEVE_HEIGHT_RATIO);
  const { title, byline } = useSongText(song);
  return (
    <View className="items-center gap-4">
      <Sleeve song={song} size={sleeveSize} />
      <View className="w-full">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        {title !== song.title && <Text className="text-center">{song.title}</Text>}
        {byline ? (
          <Text variant="caption" className="text-center">
            {byline}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
