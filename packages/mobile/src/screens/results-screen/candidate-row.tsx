import { CONFIDENT_MATCH_PERCENT, type Candidate } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SongRow } from '../../components/song-row';
import { Text } from '../../components/text';
import { useOpenFoundSong } from '../../hooks/use-open-found-song';
import { getCandidateSong } from '../../stores/hum-store';

export function CandidateRow({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const openSong = useOpenFoundSong();
  const audioUrl = candidate.previewUrl ?? candidate.recordingUrl;
  const isConfident = candidate.confidence >= CONFIDENT_MATCH_PERCENT;
  return (
    <View role="listitem">
      <SongRow song={getCandidateSong(candidate)} audioUrl={audioUrl} onPress={openSong}>
        <Text variant="caption" color={isConfident ? 'primary' : 'secondary'} isBold={isConfident}>
          {t('confidence', { percent: Math.round(candidate.confidence) })}
        </Text>
        {audioUrl === null && <Text variant="caption">{t('common:player.noPreview')}</Text>}
      </SongRow>
    </View>
  );
}
