import type { Song, Take } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { PitchChart } from '../../components/pitch-chart';
import { PlaybackError } from '../../components/play-button';
import { Text } from '../../components/text';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { useTrackPlayback } from '../../hooks/use-track-playback';
import { useUser } from '../../stores/account-store';
import type { Track } from '../../stores/player-store';

const CHART_HEIGHT = 48;

interface TakeRowProps {
  song: Song;
  take: Take;
  onDelete: () => void;
}

export function TakeRow({ song, take, onDelete }: TakeRowProps): ReactNode {
  const { t } = useTranslation('teach');
  const user = useUser();
  const isStacked = useIsStackedLayout();
  const name = take.singer?.displayName || t('takes.unknownSinger');
  const title = t(take.source === 'sung' ? 'takes.sungBy' : 'takes.humKeptBy', { name });
  const track = take.recordingUrl === null ? null : { url: take.recordingUrl, song };
  const canDelete = user.role === 'owner' || take.singer?.id === user.id;

  return (
    <View role="listitem" className="gap-3 rounded-card border border-frame bg-card p-4">
      <View className={isStacked ? 'gap-2' : 'flex-row items-center gap-2'}>
        <View accessible className="shrink grow">
          <Text color="primary" isBold>
            {title}
          </Text>
          <Text variant="caption">{t('takes.date', { date: new Date(take.createdAt) })}</Text>
          <Text variant="caption">
            {t(track ? 'takes.withRecording' : 'takes.withoutRecording')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          {track && <RecordingButton track={track} takeTitle={title} />}
          {canDelete && (
            <IconButton
              icon="trash-2"
              label={t('deleteTake.label')}
              accessibilityLabel={t('deleteTake.action', { take: title })}
              onPress={onDelete}
            />
          )}
        </View>
      </View>
      <PitchChart pitchLine={take.pitchLine} height={CHART_HEIGHT} />
      {track && <PlaybackError track={track} />}
    </View>
  );
}

function RecordingButton({ track, takeTitle }: { track: Track; takeTitle: string }): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const { isActive, isLoading, togglePlayback } = useTrackPlayback(track);
  const action = isActive ? 'stop' : 'play';
  return (
    <IconButton
      icon={action}
      label={t(`common:player.${action}`)}
      accessibilityLabel={t(`takes.${action}`, { take: takeTitle })}
      isFilled={isActive}
      isLoading={isLoading}
      onPress={togglePlayback}
    />
  );
}
