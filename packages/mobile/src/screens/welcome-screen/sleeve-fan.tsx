import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SleeveArt } from '../../components/sleeve/sleeve-art';
import { useArtworkSize } from '../../hooks/use-artwork-size';

const SIZE_TO_HEIGHT_RATIO = 0.2;

/** Back to front. `offset` is a share of the sleeve's size. */
const SLEEVES = [
  { seed: 57, year: 1958, offset: -0.56, rotate: '-10deg', scale: 0.8 },
  { seed: 45, year: null, offset: 0.56, rotate: '10deg', scale: 0.8 },
  { seed: 0, year: 1964, offset: 0, rotate: '0deg', scale: 1 },
];

export function SleeveFan(): ReactNode {
  const size = useArtworkSize(SIZE_TO_HEIGHT_RATIO);
  return (
    <View className="mb-3 w-full items-center overflow-hidden" style={{ height: size }}>
      {SLEEVES.map(({ seed, year, offset, rotate, scale }) => (
        <View
          key={seed}
          className="absolute"
          style={{ transform: [{ translateX: offset * size }, { rotate }, { scale }] }}
        >
          <SleeveArt seed={seed} year={year} size={size} />
        </View>
      ))}
    </View>
  );
}
