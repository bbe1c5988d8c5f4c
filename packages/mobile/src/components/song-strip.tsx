import type { Song } from '@anouta/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSongText } from '../hooks/use-song-text';
import { useTextSize } from '../hooks/use-text-size';
import { wrapText } from '../services/text/wrap-text';
import { Icon } from './icon';
import { Sleeve } from './sleeve';
import { Text } from './text';

/** A share of the screen width that leaves the last visible sleeve clipped by the edge. */
const TILE_WIDTH_RATIO = 0.4;
/** Wide enough for a long word, such as "Scarborough". */
const MIN_TILE_WIDTH_EM = 7.6;
/** A wider screen, such as a tablet's, shows more sleeves rather than larger ones. */
const MAX_PHONE_WIDTH = 440;

/** The tallest tile sets the strip's height, so a tile with more lines leaves out its artist. */
const MAX_CAPTION_LINES = 4;

interface SongStripProps {
  songs: Song[];
  onPressSong: (song: Song) => void;
}

/** A horizontal row of sleeves that extends over the page's gutters. */
export function SongStrip({ songs, onPressSong }: SongStripProps): ReactNode {
  const { width } = useWindowDimensions();
  const minTileWidth = useTextSize('caption').fontSize * MIN_TILE_WIDTH_EM;
  const tileWidth = Math.round(
    Math.max(minTileWidth, Math.min(width, MAX_PHONE_WIDTH) * TILE_WIDTH_RATIO),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="gap-3 px-gutter"
    >
      {songs.map((song) => (
        <SongTile key={song.id} song={song} width={tileWidth} onPress={() => onPressSong(song)} />
      ))}
    </ScrollView>
  );
}

interface SongTileProps {
  song: Song;
  width: number;
  onPress: () => void;
}

function SongTile({ song, width, onPress }: SongTileProps): ReactNode {
  const { t } = useTranslation();
  const { title, artist } = useSongText(song);
  const isPlayable = song.previewUrl !== null;
  const widthEm = width / useTextSize('caption').fontSize;
  const hasRoomForArtist = useMemo(
    () => wrapText(`${title}\n${artist}`, widthEm).length <= MAX_CAPTION_LINES,
    [title, artist, widthEm],
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={isPlayable ? t('player.hasPreview') : undefined}
      onPress={onPress}
      className="active:opacity-70"
      style={{ width }}
    >
      <View className="mb-2">
        <Sleeve song={song} size={width} />
        {isPlayable && (
          <View className="absolute bottom-1.5 right-1.5 h-9 w-9 items-center justify-center rounded-full bg-page">
            <Icon name="volume-2" size={18} />
          </View>
        )}
      </View>
      <Text variant="caption" color="primary" isBold>
        {title}
      </Text>
      {artist && hasRoomForArtist ? <Text variant="caption">{artist}</Text> : null}
    </Pressable>
  );
}
