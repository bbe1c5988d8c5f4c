import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Palette } from './palettes';

const VINYL_COLOR = '#171413';

/** Drawn at this radius around the origin, then scaled. */
const BASE_RADIUS = 50;
const GROOVES_PATH = [45, 40, 35, 30, 25]
  .map((r) => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`)
  .join('');
const SHEEN_PATH = 'M0 0L21 -44A49 49 0 0 1 40 -28ZM0 0L-21 44A49 49 0 0 1 -40 28Z';

interface DiscProps {
  x: number;
  y: number;
  radius: number;
  palette: Palette;
}

export function Disc({ x, y, radius, palette }: DiscProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / BASE_RADIUS})`}>
      <Circle r={BASE_RADIUS} fill={VINYL_COLOR} />
      <Path
        d={GROOVES_PATH}
        fill="none"
        stroke={palette.paper}
        strokeOpacity={0.16}
        strokeWidth={0.7}
      />
      <Path d={SHEEN_PATH} fill={palette.paper} fillOpacity={0.11} />
      <Circle r={18} fill={palette.accent} />
      <Circle r={4.5} fill={VINYL_COLOR} stroke={palette.paper} strokeWidth={3} />
    </G>
  );
}
