import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GentleNotice } from '../../components/person-mode/gentle-notice';
import { WideButton } from '../../components/person-mode/person-buttons';
import { MenuButton, PersonScreen } from '../../components/person-mode/person-screen';
import { TransportScreen } from '../../components/person-mode/transport-screen';
import { usePersonNavigation } from '../../navigation/person-mode-routes';
import { usePersonMessagesStore } from '../../stores/person-messages-store';
import {
  openPlaylist,
  playCurrentSong,
  retryPlaylist,
  skipSong,
  usePlaylistPlayerStore,
} from '../../stores/playlist-player-store';
import { PlaybackButton, SongView } from './song-view';

export function SongsScreen(): ReactNode {
  const { t } = useTranslation('personMode');
  const state = usePlaylistPlayerStore();
  useEffect(openPlaylist, []);

  if (state.status === 'unavailable') return <SongsUnavailable />;
  if (state.status === 'loading') {
    return (
      <PersonScreen>
        <MenuButton />
        <GentleNotice icon="music" message={t('notice.loading')} />
      </PersonScreen>
    );
  }

  const { song, lyricLines, isRecording, sungBy } = state.item;
  const credit = isRecording
    ? t('sungBy', { name: sungBy?.displayName || t('family') })
    : undefined;
  return (
    <TransportScreen
      previousAction={{ label: t('previous'), icon: 'skip-back', onPress: () => skipSong(-1) }}
      nextAction={{ label: t('next'), icon: 'skip-forward', onPress: () => skipSong(1) }}
      circleButton={<PlaybackButton onPlay={playCurrentSong} />}
    >
      <SongView song={song} lyricLines={lyricLines} credit={credit} />
    </TransportScreen>
  );
}

function SongsUnavailable(): ReactNode {
  const { t } = useTranslation('personMode');
  const navigation = usePersonNavigation();
  const hasMessages = usePersonMessagesStore(({ messages }) => messages.length > 0);
  return (
    <PersonScreen>
      <MenuButton />
      <GentleNotice icon="coffee" message={t('notice.songsUnavailable')} />
      {hasMessages && (
        <WideButton
          isPrimary
          label={t('messages')}
          icon="mail"
          onPress={() => navigation.replace('Messages')}
        />
      )}
      <WideButton label={t('onceMore')} icon="rotate-cw" onPress={retryPlaylist} />
    </PersonScreen>
  );
}
