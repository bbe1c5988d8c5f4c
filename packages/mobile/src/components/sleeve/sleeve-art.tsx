import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../../theme';
import { LAYOUTS } from './layouts';
import { PALETTES } from './palettes';

/** Below this size, in px, the year would be too small to read. */
const MIN_SIZE_FOR_YEAR = 96;

interface SleeveArtProps {
  /** Picks the layout and the palette. Their counts are coprime, so every pairing occurs. */
  seed: number;
  year: number | null;
  size: number;
}

export const SleeveArt = memo(function SleeveArt({ seed, year, size }: SleeveArtProps): ReactNode {
  const Layout = LAYOUTS[seed % LAYOUTS.length];
  const palette = PALETTES[seed % PALETTES.length];
  return (
    <View aria-hidden className="overflow-hidden rounded-sleeve">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} fill={palette.background} />
        <Layout palette={palette} />
        {year !== null && size >= MIN_SIZE_FOR_YEAR && (
          <SvgText
            x={7}
            y={16.5}
            fontSize={11.5}
            fontFamily={FONT_FAMILIES.strong}
            fill={palette.paper}
          >
            {year}
          </SvgText>
        )}
      </Svg>
    </View>
  );
});
