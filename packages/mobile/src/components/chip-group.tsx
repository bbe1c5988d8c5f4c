import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { Chip } from './chip';
import type { IconName } from './icon';

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

/** A single choice among chips that wrap onto further lines. */
export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  className = '',
}: ChipGroupProps<Value>): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row flex-wrap gap-2 ${className}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={isStacked ? 'grow' : 'grow-0'}
        />
      ))}
    </View>
  );
}
