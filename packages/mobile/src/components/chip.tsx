import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` belongs inside a ChipGroup. `checkbox` stands alone. */
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
  className = '',
}: ChipProps): ReactNode {
  const color = isSelected ? 'inverse' : 'content';
  const surface = isSelected ? 'border-primary bg-primary' : 'border-control bg-input';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-target min-w-target max-w-full flex-row items-center justify-center gap-2 rounded-pill border px-4.5 py-2 active:opacity-70 ${surface} ${className}`}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text variant="label" color={color} isBold={isSelected} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
