import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own header, because a native one cannot wrap large text. */
export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: isMotionReduced ? 'none' : 'default' };
}
