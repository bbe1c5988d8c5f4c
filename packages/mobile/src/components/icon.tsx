import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type TextColor } from '../theme';

export type IconName = keyof typeof Feather.glyphMap | 'stop';

const STOP_ICON_STYLE = { borderRadius: 3, transform: [{ scale: 0.75 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the word beside an icon carries its meaning. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps): ReactNode {
  // Feather's outlined square reads as a checkbox, so `stop` is drawn filled.
  if (name === 'stop') {
    const style = { width: size, height: size, backgroundColor: COLORS[color] };
    return <View aria-hidden style={[style, STOP_ICON_STYLE]} />;
  }
  return <Feather name={name} size={size} color={COLORS[color]} aria-hidden />;
}
