import { LIMITS, type Song } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { useTrackPlayback } from '../../hooks/use-track-playback';
import { useIsOnline } from '../../stores/connectivity-store';
import { usePlayerStore, type Track } from '../../stores/player-store';

export function PlayerSection({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation();
  if (song.previewUrl === null) return <Notice icon="volume-x" message={t('player.noPreview')} />;
  return <PreviewPlayer track={{ url: song.previewUrl, song }} />;
}

function PreviewPlayer({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation(['songDetail', 'common']);
  const isOnline = useIsOnline();
  const { isActive, failureMessage, togglePlayback } = useTrackPlayback(track);
  const positionSeconds = usePlayerStore((player) => (isActive ? player.positionSeconds : 0));
  return (
    <View className="gap-3">
      <View className="gap-1">
        <ProgressBar ratio={positionSeconds / LIMITS.previewSeconds} />
        <View className="flex-row justify-between">
          <Text variant="caption">{formatSeconds(positionSeconds)}</Text>
          <Text variant="caption">{formatSeconds(LIMITS.previewSeconds)}</Text>
        </View>
      </View>
      <Button
        label={t(isActive ? 'stopPreview' : 'playPreview')}
        icon={isActive ? 'stop' : 'play'}
        onPress={togglePlayback}
      />
      {isOnline ? (
        <ErrorText message={failureMessage} />
      ) : (
        <Notice icon="wifi-off" message={t('common:player.failure.offline')} />
      )}
    </View>
  );
}

/** For durations under a minute. */
function formatSeconds(seconds: number): string {
  return `0:${String(Math.floor(seconds)).padStart(2, '0')}`;
}
