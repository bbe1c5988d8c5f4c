import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { COLORS, type TextColor } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the word beside an icon carries its meaning. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
}
