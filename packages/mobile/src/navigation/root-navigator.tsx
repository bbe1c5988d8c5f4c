import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePersonModeStore } from '../stores/person-mode-store';
import { COLORS } from '../theme';
import { PersonModeNavigator } from './person-mode-navigator';
import { RootStack } from './root-stack';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.page, card: COLORS.bar },
};

/** Person mode has a container of its own, whatever the session, so no route leads out of it. */
export function RootNavigator(): ReactNode {
  const isPersonMode = usePersonModeStore((personMode) => personMode.isActive);
  return (
    <NavigationContainer
      key={isPersonMode ? 'person-mode' : 'family'}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {isPersonMode ? <PersonModeNavigator /> : <RootStack />}
    </NavigationContainer>
  );
}
