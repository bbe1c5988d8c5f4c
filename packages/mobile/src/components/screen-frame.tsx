import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './icon';
import { Text } from './text';

export interface ScreenFrameProps {
  /** Shows a back button that stays at the top. */
  onBack?: () => void;
  /** Stays at the bottom, above the keyboard. Keep it short: it does not scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Keeps content clear of the safe areas and the keyboard. Screen and ListScreen build on it. */
export function ScreenFrame({ onBack, footer, children }: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isAboveTabBar ? 0 : insets.bottom,
        }}
      >
        {onBack && <BackButton onPress={onBack} />}
        <View className="flex-1">{children}</View>
        {footer && (
          <View className="gap-3 border-t border-divider bg-bar px-gutter py-3">{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('back')}
      onPress={() => onPress()}
      className="mt-1 min-h-target flex-row items-center gap-2.5 self-start px-gutter active:opacity-70"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full border border-control bg-input">
        <Icon name="chevron-left" />
      </View>
      <Text variant="toolbar">{t('back')}</Text>
    </Pressable>
  );
}
