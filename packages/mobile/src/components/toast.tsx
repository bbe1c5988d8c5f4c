import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/use-announcement';
import { usePersonModeStore } from '../stores/person-mode-store';
import { useSuccessToastStore } from '../stores/toast-store';
import { Icon } from './icon';
import { Text } from './text';

/** Displays the message of `showSuccessToast` below Back, clear of the keyboard. Touches pass through. */
export function Toast(): ReactNode {
  const isPersonMode = usePersonModeStore((personMode) => personMode.isActive);
  const message = useSuccessToastStore((toast) => (isPersonMode ? null : toast.message));
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View
      testID="toast"
      className="absolute mt-target w-full px-3 pt-2"
      style={{ top, pointerEvents: 'none' }}
    >
      <View
        role="status"
        className="min-h-target flex-row items-center gap-3 rounded-dialog bg-content px-4 py-3"
      >
        <Icon name="check-circle" color="inverse" />
        <Text variant="toolbar" color="inverse" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}
