import type { SongDetail } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { LoadingState } from '../../components/loading-state';
import { Notice } from '../../components/notice';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useSongDetail } from '../../services/api/song-queries';
import { useLanguage } from '../../stores/preferences-store';

export function LyricsAndCredits({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation(['songDetail', 'common']);
  const query = useSongDetail(songId);
  const errorMessage = useErrorMessage(query.error);

  if (query.data) return <DetailSections song={query.data} />;
  if (!errorMessage) return <LoadingState />;
  return (
    <Section title={t('credits')}>
      <Notice message={errorMessage}>
        <Button label={t('common:tryAgain')} variant="secondary" onPress={query.refetch} />
      </Notice>
    </Section>
  );
}

function DetailSections({ song }: { song: SongDetail }): ReactNode {
  const { t } = useTranslation('songDetail');
  const language = useLanguage();
  const lyrics = song.lyrics.find((verse) => verse.language === language) ?? song.lyrics.at(0);
  return (
    <>
      {lyrics && (
        <Section title={t('lyrics')}>
          <Card>
            <View className="gap-2">
              {lyrics.lines.map((line, index) => (
                <Text key={index}>{line}</Text>
              ))}
            </View>
          </Card>
        </Section>
      )}
      <Section title={t('credits')}>
        <Card>
          <CreditRow label={t('lyricist')} value={lyrics?.lyricist} />
          <CreditRow label={t('composer')} value={song.composer} />
          <CreditRow
            label={t('genre')}
            value={song.isFamilySong ? t('familySong') : t(`genres.${song.genre}`)}
          />
        </Card>
      </Section>
    </>
  );
}

function CreditRow({ label, value }: { label: string; value?: string | null }): ReactNode {
  if (!value) return null;
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text variant="caption">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}
