import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
    </View>
  );
}
