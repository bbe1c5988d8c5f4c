import type { ReactNode } from 'react';
import { Screen } from '../../components/screen';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { CardSection } from './card-section';
import { HeroSection } from './hero-section';
import { JotSection } from './jot-section';
import { LyricsAndCredits } from './lyrics-and-credits';
import { PlayerSection } from './player-section';
import { TakesSection } from './takes-section';

export function SongDetailScreen({ route }: RouteProps<'SongDetail'>): ReactNode {
  const { song } = route.params;
  const navigation = useAppNavigation();
  // The mini player can replace the song of an open screen. The key resets each section's state.
  return (
    <Screen key={song.id} onBack={navigation.goBack}>
      <HeroSection song={song} />
      <PlayerSection song={song} />
      <CardSection song={song} />
      <JotSection song={song} />
      <TakesSection song={song} />
      <LyricsAndCredits songId={song.id} />
    </Screen>
  );
}
