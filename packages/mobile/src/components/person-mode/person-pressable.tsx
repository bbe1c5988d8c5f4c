import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { registerTap } from '../../services/input/tap-guard';

/** A press still counts if the finger slides this far off the button before it lifts. */
const PRESS_RETENTION_OFFSET = 48;

interface PersonPressableProps extends Omit<PressableProps, 'onPress' | 'accessibilityLabel'> {
  accessibilityLabel: string;
  onPress: () => void;
}

/** A button that counts a double tap once, and a press of any duration as a tap. */
export function PersonPressable({
  accessibilityLabel,
  onPress,
  className,
  ...props
}: PersonPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPress={() => {
        if (registerTap()) onPress();
      }}
      className={`min-h-person-target items-center active:opacity-70 ${className}`}
      {...props}
    />
  );
}
