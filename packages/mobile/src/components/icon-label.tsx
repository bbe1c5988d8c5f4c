import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor, TextVariant } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: TextColor;
}

export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'secondary',
}: IconLabelProps): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-2">
      <Icon name={icon} size={variant === 'heading' ? 28 : 20} color={color} />
      <Text variant={variant} color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
