import './global.css';
import { BIZUDPGothic_400Regular } from '@expo-google-fonts/biz-udpgothic/400Regular';
import { BIZUDPGothic_700Bold } from '@expo-google-fonts/biz-udpgothic/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/error-boundary';
import { Toast } from './components/toast';
import { initializeI18n } from './i18n';
import { RootNavigator } from './navigation/root-navigator';
import { queryClient } from './services/api/query-client';
import { setAppServices, type AppServices } from './services/app-services';
import { useMicrophoneSetup } from './services/audio/microphone';
import { logError } from './services/errors/log-error';
import { startApp } from './stores/app-lifecycle';
import { useSessionStore } from './stores/session-store';
import { FONT_FAMILIES } from './theme';

const FONTS = {
  [FONT_FAMILIES.regular]: BIZUDPGothic_400Regular,
  [FONT_FAMILIES.strong]: BIZUDPGothic_700Bold,
  ...Feather.font,
};

/** Starts the app on `services` and returns its root component. Call it once. */
export function createApp(services: AppServices): ComponentType {
  SplashScreen.preventAutoHideAsync().catch(logError);
  setAppServices(services);
  initializeI18n();
  startApp().catch(logError);
  return App;
}

function App(): ReactNode {
  useMicrophoneSetup();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isStarting = useSessionStore((session) => session.status === 'starting');
  const isReady = !isStarting && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (fontError) logError(fontError);
  }, [fontError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <Toast />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
