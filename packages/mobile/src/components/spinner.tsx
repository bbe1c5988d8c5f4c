import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COLORS, type TextColor } from '../theme';
import { Icon } from './icon';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: TextColor;
}

export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced)
    return <Icon name="loader" size={size === 'large' ? 36 : 24} color={color} />;
  return <ActivityIndicator size={size} color={COLORS[color]} aria-hidden />;
}
