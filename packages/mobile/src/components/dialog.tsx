import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by Android's Back and VoiceOver's escape. A tap on the scrim does not dismiss. */
  onClose: () => void;
  /** Fields and buttons. They scroll with the title. */
  children: ReactNode;
  /** Stays visible beneath long content. */
  footer?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  children,
  footer,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-inverse/60">
        <View
          className="flex-1 items-center justify-center p-3"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <View
            onAccessibilityEscape={onClose}
            className="w-full max-w-dialog shrink overflow-hidden rounded-dialog border border-control bg-card"
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              indicatorStyle="white"
              contentContainerClassName="gap-4 px-4 py-5"
            >
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {message ? <Text>{message}</Text> : null}
              {children}
            </ScrollView>
            {footer && <View className="gap-3 border-t border-frame p-3">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
