import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePersonNavigation } from '../../navigation/person-mode-routes';
import { WideButton, type PersonAction } from './person-buttons';

export const PERSON_GUTTER = 12;
const MIN_REGULAR_HEIGHT = 700;

/** A page of person mode. It never scrolls, so its children must share its height. */
export function PersonScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const gap = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? 8 : 14;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        gap,
        paddingTop: insets.top + gap,
        paddingBottom: insets.bottom + gap,
        paddingHorizontal: PERSON_GUTTER,
      }}
    >
      {children}
    </View>
  );
}

export function useMenuAction(): PersonAction {
  const { t } = useTranslation('personMode');
  const navigation = usePersonNavigation();
  return { label: t('menu'), icon: 'home', onPress: () => navigation.popTo('Menu') };
}

export function MenuButton(): ReactNode {
  return <WideButton {...useMenuAction()} />;
}
