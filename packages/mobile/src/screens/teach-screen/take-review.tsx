import type { Song } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { ErrorText } from '../../components/error-text';
import { PitchChart } from '../../components/pitch-chart';
import { Screen } from '../../components/screen';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useSongText } from '../../hooks/use-song-text';
import { useTrackPlayback } from '../../hooks/use-track-playback';
import { useAppNavigation } from '../../navigation/routes';
import { KeepRecordingChoice } from './keep-recording-choice';
import { useTakeReview, type DraftTake } from './use-take-review';

const CHART_HEIGHT = 128;

interface TakeReviewProps {
  song: Song;
  draft: DraftTake;
  onSingAgain: () => void;
}

export function TakeReview({ song, draft, onSingAgain }: TakeReviewProps): ReactNode {
  const { t } = useTranslation(['teach', 'common']);
  const navigation = useAppNavigation();
  const { title } = useSongText(song);
  const [keepRecording, setKeepRecording] = useState(false);
  const review = useTakeReview(song, draft);
  const playback = useTrackPlayback({ url: draft.clipUri, song });
  useAnnouncement(t('review.title'));

  return (
    <Screen title={t('review.title')} subtitle={title} onBack={navigation.goBack}>
      <Card>
        <View accessible role="img" aria-label={t('review.chart')}>
          <PitchChart pitchLine={draft.pitchLine} height={CHART_HEIGHT} />
        </View>
        <Button
          label={t(playback.isActive ? 'common:player.stop' : 'review.listenBack')}
          icon={playback.isActive ? 'stop' : 'play'}
          variant="secondary"
          onPress={playback.togglePlayback}
        />
        <ErrorText message={playback.failureMessage} />
      </Card>
      <KeepRecordingChoice
        isChecked={keepRecording}
        isDisabled={review.isSaving}
        onChange={setKeepRecording}
      />
      <View className="gap-3">
        <ErrorText message={review.saveError} />
        <Button
          label={t('review.save')}
          icon="check"
          isBusy={review.isSaving}
          onPress={() => review.saveTake(keepRecording)}
        />
        <Button
          label={t('review.singAgain')}
          icon="mic"
          variant="secondary"
          isDisabled={review.isSaving}
          onPress={onSingAgain}
        />
      </View>
      <ConfirmDialog
        isVisible={review.isExitPending}
        isDestructive
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={review.confirmExit}
        onClose={review.cancelExit}
      />
    </Screen>
  );
}
