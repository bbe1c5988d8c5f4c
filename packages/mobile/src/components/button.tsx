import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useIsStackedLayout } from '../hooks/use-text-size';
import type { TextColor } from '../theme';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

export interface ButtonProps {
  /** Shown on the button, and its accessibility label. */
  label: string;
  /** A fuller spoken label, for a button whose purpose depends on what is around it. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

const APPEARANCES: Record<ButtonVariant | 'disabled', { surface: string; color: TextColor }> = {
  primary: { surface: 'border-primary bg-primary', color: 'inverse' },
  secondary: { surface: 'border-control bg-transparent', color: 'primary' },
  destructive: { surface: 'border-error bg-transparent', color: 'error' },
  disabled: { surface: 'border-frame bg-input', color: 'secondary' },
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  // With wrapping, the icon moves above a label that needs the whole width.
  const layout = useIsStackedLayout() ? 'flex-wrap px-3' : 'flex-nowrap px-5';
  const { surface, color } = APPEARANCES[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-target max-w-full flex-row items-center justify-center gap-x-2.5 rounded-pill border py-2.5 active:opacity-70 ${layout} ${surface} ${className}`}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
