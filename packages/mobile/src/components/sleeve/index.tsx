import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { SleeveArt } from './sleeve-art';

interface SleeveProps {
  song: Pick<Song, 'id' | 'year' | 'artworkUrl'>;
  size: number;
}

/** A song's drawn record sleeve. Real artwork covers it once that has loaded. */
export function Sleeve({ song, size }: SleeveProps): ReactNode {
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      <SleeveArt seed={hashText(song.id)} year={song.year} size={size} />
      {song.artworkUrl !== null && (
        <Image
          source={{ uri: song.artworkUrl }}
          accessibilityIgnoresInvertColors
          className="absolute rounded-sleeve"
          style={dimensions}
        />
      )}
    </View>
  );
}

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}
