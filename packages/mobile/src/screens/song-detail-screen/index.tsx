import type { Song } from '@anouta/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { SongHero } from '../../components/song-hero';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { useSongDetail } from '../../services/api/song-queries';
import { CardSection } from './card-section';
import { JotBar } from './jot-bar';
import { JotSection } from './jot-section';
import { KeepHumPrompt } from './keep-hum-prompt';
import { LyricsAndCredits } from './lyrics-and-credits';
import { OptionsSection } from './options-section';
import { PlayerSection } from './player-section';
import { TakesSection } from './takes-section';
import { useJot } from './use-jot';

export function SongDetailScreen({ route }: RouteProps<'SongDetail'>): ReactNode {
  const { song } = route.params;
  const { data: detail } = useSongDetail(song.id);
  // The mini player can replace the song of an open screen. The key resets each section's state.
  return <SongPage key={song.id} song={detail ?? song} isHidden={detail?.isHidden ?? false} />;
}

function SongPage({ song, isHidden }: { song: Song; isHidden: boolean }): ReactNode {
  const { t } = useTranslation('songDetail');
  const navigation = useAppNavigation();
  const jot = useJot(song);
  return (
    <Screen
      onBack={navigation.goBack}
      footer={jot.latestReaction && <JotBar song={song} reaction={jot.latestReaction} jot={jot} />}
    >
      <SongHero song={song} />
      {isHidden && <Notice icon="eye-off" message={t('hide.mark')} />}
      <PlayerSection song={song} />
      <KeepHumPrompt songId={song.id} />
      <JotSection song={song} jot={jot} />
      <LowerSections song={song} />
    </Screen>
  );
}

/** Memoised, so that a tap in Jot does not render these again. */
const LowerSections = memo(function LowerSections({ song }: { song: Song }): ReactNode {
  return (
    <>
      {/* Without a preview, a family's recording is the only way to hear the song. */}
      {song.previewUrl === null && <TakesSection song={song} />}
      <CardSection song={song} />
      {song.previewUrl !== null && <TakesSection song={song} />}
      <LyricsAndCredits songId={song.id} />
      <OptionsSection song={song} />
    </>
  );
});
