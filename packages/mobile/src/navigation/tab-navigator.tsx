import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from './routes';
import { SettingsStack } from './settings-stack';
import { TabBar } from './tab-bar';
import { AlbumStack, HomeStack, TalkStack } from './tab-stacks';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen name="AlbumTab" component={AlbumStack} />
      <Tab.Screen name="TalkTab" component={TalkStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
