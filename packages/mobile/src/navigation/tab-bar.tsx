import type { Song } from '@anouta/core';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Icon, type IconName } from '../components/icon';
import { MiniPlayer } from '../components/mini-player';
import { Text } from '../components/text';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const ICONS_BY_TAB: Record<TabName, IconName> = {
  HomeTab: 'home',
  AlbumTab: 'disc',
  TalkTab: 'message-circle',
  SettingsTab: 'settings',
};

/** iOS has no trait for `tab`, so VoiceOver would not announce it as pressable. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const activeRoute = state.routes[state.index];

  function selectTab({ key, name }: typeof activeRoute): void {
    // The active tab's stack listens to this event and returns to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== activeRoute.key && !event.defaultPrevented) navigation.navigate(name);
  }

  function openSong(song: Song): void {
    const tabName = activeRoute.name === 'SettingsTab' ? 'HomeTab' : activeRoute.name;
    navigation.navigate(tabName, { screen: 'SongDetail', params: { song }, initial: false });
  }

  return (
    <View className="bg-bar" style={{ paddingBottom: insets.bottom }}>
      <MiniPlayer onPressSong={openSong} />
      <View role="tablist" className="flex-row border-t border-divider">
        {state.routes.map((route) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={route.key === activeRoute.key}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-target min-w-[22%] grow items-center pb-1.5 pt-2.5 active:opacity-70"
    >
      <Icon name={ICONS_BY_TAB[name]} color={color} />
      <Text variant="tab" color={color} isBold={isSelected}>
        {label}
      </Text>
      <View
        className={`h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      />
    </Pressable>
  );
}
