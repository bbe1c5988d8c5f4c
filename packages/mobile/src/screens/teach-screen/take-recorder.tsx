import { LIMITS, type Song } from '@anouta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { RecordingPanel } from '../../components/recording-panel';
import { RecordingFailure } from '../../components/recording-panel/recording-failure';
import { Screen } from '../../components/screen';
import { useClipUpload } from '../../hooks/use-clip-upload';
import { useAppNavigation } from '../../navigation/routes';
import { analyzeTake } from '../../services/api/take-queries';
import { discardRecording, stopRecording, useRecorderStore } from '../../stores/recorder-store';
import { TakeReview } from './take-review';
import type { DraftTake } from './use-take-review';

const RECORDING_OPTIONS = {
  minSeconds: LIMITS.minTakeSeconds,
  maxSeconds: LIMITS.maxTakeSeconds,
  canPrompt: true,
};

/** Stays mounted during the review, because unmounting deletes the clip. */
export function TakeRecorder({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation(['teach', 'recording']);
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState<DraftTake | null>(null);
  const { state, retryUpload } = useClipUpload(
    RECORDING_OPTIONS,
    analyzeTake,
    ({ pitchLine }, clipUri) => setDraft({ takeId: randomUUID(), clipUri, pitchLine }),
  );
  const canFinish = useRecorderStore(
    (recorder) =>
      recorder.status === 'recording' && recorder.elapsedSeconds >= LIMITS.minTakeSeconds,
  );

  function recordNewTake(): void {
    setDraft(null);
    discardRecording();
    retryUpload();
  }

  if (draft) return <TakeReview song={song} draft={draft} onSingAgain={recordNewTake} />;

  if (state.status === 'failed') {
    return <RecordingFailure failure={state} offlineMessage={t('offline')} onRetry={retryUpload} />;
  }

  const isAnalyzing = state.status === 'uploading';
  const recordingHint = canFinish
    ? t('recording.longEnoughHint')
    : t('recording.tooShortHint', { min: LIMITS.minTakeSeconds });
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button label={t('recording.finish')} isDisabled={!canFinish} onPress={stopRecording} />
      }
    >
      <RecordingPanel
        maxSeconds={LIMITS.maxTakeSeconds}
        title={t(isAnalyzing ? 'analyzing' : 'recording.title')}
        hint={isAnalyzing ? t('recording:searching.hint') : recordingHint}
      />
    </Screen>
  );
}
