import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface IconButtonProps {
  icon: IconName;
  /** One short word, shown beneath the icon. */
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  isFilled?: boolean;
  /** Shows a spinner in place of the icon. The button stays pressable. */
  isLoading?: boolean;
}

/** A compact action at the end of a row. */
export function IconButton({
  icon,
  label,
  accessibilityLabel,
  onPress,
  isFilled = false,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const color = isFilled ? 'inverse' : 'primary';
  const surface = isFilled ? 'border-primary bg-primary' : 'border-control bg-transparent';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      className="min-h-target min-w-target items-center justify-center active:opacity-70"
    >
      <View className={`h-11 w-11 items-center justify-center rounded-full border ${surface}`}>
        {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={20} color={color} />}
      </View>
      <Text variant="tab">{label}</Text>
    </Pressable>
  );
}
