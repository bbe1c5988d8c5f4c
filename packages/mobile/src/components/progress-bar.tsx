import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Decorative: text nearby gives the same value. `ratio` runs from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }): ReactNode {
  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-frame">
      <View className="h-full bg-primary" style={{ width: `${ratio * 100}%` }} />
    </View>
  );
}
