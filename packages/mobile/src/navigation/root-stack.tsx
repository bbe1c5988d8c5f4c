import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountUnavailableScreen } from '../screens/account-unavailable-screen';
import { CodeEntryScreen } from '../screens/code-entry-screen';
import { EmailEntryScreen } from '../screens/email-entry-screen';
import { HumRecordingScreen } from '../screens/hum-recording-screen';
import { PaywallScreen } from '../screens/paywall-screen';
import { SetupScreen } from '../screens/setup-screen';
import { TeachScreen } from '../screens/teach-screen';
import { WelcomeScreen } from '../screens/welcome-screen';
import { useSessionStore } from '../stores/session-store';
import type { RootStackParams } from './routes';
import { useStackOptions } from './stack-options';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactNode {
  const status = useSessionStore((session) => session.status);
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {status === 'signed_out' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
      {status === 'unavailable' && (
        <Stack.Screen name="AccountUnavailable" component={AccountUnavailableScreen} />
      )}
      {status === 'setup' && <Stack.Screen name="Setup" component={SetupScreen} />}
      {status === 'active' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="HumRecording" component={HumRecordingScreen} />
          <Stack.Screen name="Teach" component={TeachScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
