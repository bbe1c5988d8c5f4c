import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export function RuledHeading({ title }: { title: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="label" color="secondary" role="heading" className="shrink">
        {title}
      </Text>
      <View className="h-px grow bg-frame" />
    </View>
  );
}
