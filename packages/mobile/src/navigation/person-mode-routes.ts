import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The stack holds the menu and at most one other screen, so going back reaches the menu. */
export type PersonModeParams = {
  Menu: undefined;
  VoiceSearch: undefined;
  Songs: undefined;
  Messages: undefined;
};

export function usePersonNavigation(): NativeStackNavigationProp<PersonModeParams> {
  return useNavigation();
}
