import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SettingsScreen } from '../screens/settings-screen';
import { useStackOptions } from './stack-options';

export type SettingsStackParams = {
  Settings: undefined;
};

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
