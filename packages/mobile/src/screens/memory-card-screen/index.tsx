import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemoryCardPanel } from '../../components/memory-card';
import { PlaybackError, PlayButton } from '../../components/play-button';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { Text } from '../../components/text';
import { useSongText } from '../../hooks/use-song-text';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

/** The card by itself, to read aloud while the song plays. */
export function MemoryCardScreen({ route }: RouteProps<'MemoryCard'>): ReactNode {
  const { t } = useTranslation('memoryCard');
  const navigation = useAppNavigation();
  const { song } = route.params;
  const { title, artist } = useSongText(song);
  const layout = useIsStackedLayout() ? 'flex-wrap' : 'flex-nowrap';
  const track = song.previewUrl === null ? null : { url: song.previewUrl, song };
  return (
    <Screen onBack={navigation.goBack}>
      <View className={`flex-row items-center gap-3 ${layout}`}>
        <View className="max-w-full shrink grow">
          <ScreenTitle title={title} subtitle={artist} />
        </View>
        {track && <PlayButton track={track} />}
      </View>
      {track && <PlaybackError track={track} />}
      <MemoryCardPanel songId={song.id}>
        <Text variant="caption">{t('questionsHint')}</Text>
      </MemoryCardPanel>
    </Screen>
  );
}
