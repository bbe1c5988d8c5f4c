import type { Candidate, Song } from '@anouta/core';
import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

/** The screens of the Home, Album and Talk stacks. The last three exist in each of them. */
export type TabStackParams = {
  Home: undefined;
  Results: { candidates: Candidate[] };
  TextSearch: undefined;
  EraHits: undefined;
  HummableSongs: undefined;
  Album: undefined;
  Talk: undefined;
  // These carry the whole song, so that they open at once and offline.
  SongDetail: { song: Song };
  MemoryCard: { song: Song };
  SongHistory: { song: Song };
};

export type SettingsStackParams = {
  Settings: undefined;
  Profile: undefined;
  DisplayName: undefined;
  Members: undefined;
  LeaveFamily: undefined;
  HiddenSongs: undefined;
  Licenses: undefined;
  DeleteAccount: undefined;
};

export type PaywallReason = 'quota_exhausted' | 'plan_required';

export type TabParams = {
  HomeTab: NavigatorScreenParams<TabStackParams> | undefined;
  AlbumTab: NavigatorScreenParams<TabStackParams> | undefined;
  TalkTab: NavigatorScreenParams<TabStackParams> | undefined;
  SettingsTab: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  EmailEntry: undefined;
  CodeEntry: { email: string };
  AccountUnavailable: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  HumRecording: undefined;
  Teach: { song: Song };
  Paywall: { reason: PaywallReason } | undefined;
};

type AppParams = RootStackParams & TabParams & TabStackParams & SettingsStackParams;

export type AppNavigation = NativeStackNavigationProp<AppParams>;

export interface RouteProps<Name extends keyof AppParams> {
  route: RouteProp<AppParams, Name>;
}

/** Reaches the screens of the current stack and of the navigators above it. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useOpenSong(): (song: Song) => void {
  const navigation = useAppNavigation();
  return useCallback((song) => navigation.navigate('SongDetail', { song }), [navigation]);
}
