import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountScreen, LeaveFamilyScreen } from '../screens/departure-screens';
import { DisplayNameScreen } from '../screens/display-name-screen';
import { HiddenSongsScreen } from '../screens/hidden-songs-screen';
import { LicensesScreen } from '../screens/licenses-screen';
import { MembersScreen } from '../screens/members-screen';
import { ProfileScreen } from '../screens/profile-screen';
import { SettingsScreen } from '../screens/settings-screen';
import type { SettingsStackParams } from './routes';
import { useStackOptions } from './stack-options';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="LeaveFamily" component={LeaveFamilyScreen} />
      <Stack.Screen name="HiddenSongs" component={HiddenSongsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
