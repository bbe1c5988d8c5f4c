import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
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
  // ActivityIndicator does not translate `aria-hidden` to the native props, but View does.
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={COLORS[color]} />
    </View>
  );
}
