import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { ErrorBoundary } from '../components/error-boundary';
import { MenuScreen } from '../screens/person-mode/menu-screen';
import { MessagesScreen } from '../screens/person-mode/messages-screen';
import { RecoveryScreen } from '../screens/person-mode/recovery-screen';
import { SongsScreen } from '../screens/person-mode/songs-screen';
import { VoiceSearchScreen } from '../screens/person-mode/voice-search-screen';
import { startPlaylistSync } from '../stores/playlist-store';
import type { PersonModeParams } from './person-mode-routes';

const Stack = createNativeStackNavigator<PersonModeParams>();

/** A hand that grips the phone's edge must not start a swipe back. */
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false, animation: 'none' } as const;

export function PersonModeNavigator(): ReactNode {
  const navigation = useNavigation();
  useEffect(startPlaylistSync, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation.canGoBack()) navigation.goBack();
      // Android closes the app unless the event is handled.
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);

  return (
    <ErrorBoundary renderFallback={(retryRender) => <RecoveryScreen onRecover={retryRender} />}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="VoiceSearch" component={VoiceSearchScreen} />
        <Stack.Screen name="Songs" component={SongsScreen} />
        <Stack.Screen name="Messages" component={MessagesScreen} />
      </Stack.Navigator>
    </ErrorBoundary>
  );
}
