import { LIMITS, type Song, type Take } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Section } from '../../components/section';
import { Spinner } from '../../components/spinner';
import { Text } from '../../components/text';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useAppNavigation } from '../../navigation/routes';
import { useTakes } from '../../services/api/take-queries';
import { DeleteTakeDialog } from './delete-take-dialog';
import { TakeRow } from './take-row';

export function TakesSection({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const { data, error, isPending, refetch } = useTakes(song.id);
  const errorMessage = useErrorMessage(data ? null : error);
  return (
    <Section title={t('takes.title')}>
      {isPending && <Spinner />}
      {errorMessage && (
        <Notice message={errorMessage}>
          <Button label={t('common:tryAgain')} variant="secondary" onPress={refetch} />
        </Notice>
      )}
      {data && <TakeList song={song} takes={data.takes} />}
    </Section>
  );
}

function TakeList({ song, takes }: { song: Song; takes: Take[] }): ReactNode {
  const { t } = useTranslation(['teach', 'errors']);
  const navigation = useAppNavigation();
  const [takeToDelete, setTakeToDelete] = useState<Take | null>(null);
  const hasTakes = takes.length > 0;
  const hasMelody = song.hasMelody || hasTakes;
  return (
    <>
      <Text variant="caption">{t(hasMelody ? 'takes.hasMelody' : 'takes.noMelody')}</Text>
      {hasTakes && (
        <View role="list" className="gap-3">
          {takes.map((take) => (
            <TakeRow key={take.id} song={song} take={take} onDelete={() => setTakeToDelete(take)} />
          ))}
        </View>
      )}
      {takes.length < LIMITS.maxTakesPerSong ? (
        <Button
          label={t(hasTakes ? 'takes.addTake' : 'title')}
          icon="mic"
          variant={hasMelody ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Teach', { song })}
        />
      ) : (
        <Notice message={t('errors:song_take_limit_reached')} />
      )}
      {takeToDelete && (
        <DeleteTakeDialog take={takeToDelete} onClose={() => setTakeToDelete(null)} />
      )}
    </>
  );
}
