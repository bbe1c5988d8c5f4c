import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AlbumScreen } from '../screens/album-screen';
import { EraHitsScreen } from '../screens/era-hits-screen';
import { HomeScreen } from '../screens/home-screen';
import { HummableSongsScreen } from '../screens/hummable-songs-screen';
import { MemoryCardScreen } from '../screens/memory-card-screen';
import { ResultsScreen } from '../screens/results-screen';
import { SongDetailScreen } from '../screens/song-detail-screen';
import { SongHistoryScreen } from '../screens/song-history-screen';
import { TalkScreen } from '../screens/talk-screen';
import { TextSearchScreen } from '../screens/text-search-screen';
import type { TabStackParams } from './routes';
import { useStackOptions } from './stack-options';

const Stack = createNativeStackNavigator<TabStackParams>();

/** A tab's own screens, followed by the song screens that every tab can open. */
function SongStack({ children }: { children: ReactNode }): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {children}
      <Stack.Screen name="SongDetail" component={SongDetailScreen} />
      <Stack.Screen name="MemoryCard" component={MemoryCardScreen} />
      <Stack.Screen name="SongHistory" component={SongHistoryScreen} />
    </Stack.Navigator>
  );
}

export function HomeStack(): ReactNode {
  return (
    <SongStack>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="TextSearch" component={TextSearchScreen} />
      <Stack.Screen name="EraHits" component={EraHitsScreen} />
      <Stack.Screen name="HummableSongs" component={HummableSongsScreen} />
    </SongStack>
  );
}

export function AlbumStack(): ReactNode {
  return (
    <SongStack>
      <Stack.Screen name="Album" component={AlbumScreen} />
    </SongStack>
  );
}

export function TalkStack(): ReactNode {
  return (
    <SongStack>
      <Stack.Screen name="Talk" component={TalkScreen} />
    </SongStack>
  );
}
