import { LIMITS, type Candidate } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { KeepAwake } from '../../components/keep-awake';
import { IllustratedText } from '../../components/person-mode/illustrated-text';
import { MenuButton, PersonScreen } from '../../components/person-mode/person-screen';
import { ProgressRing } from '../../components/progress-ring';
import { LevelMeter } from '../../components/recording-panel/level-meter';
import { Spinner } from '../../components/spinner';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useHumSearch } from '../../hooks/use-hum-search';
import { useRecorderStore } from '../../stores/recorder-store';
import { SongsInvitation } from './songs-invitation';

const ICON_SIZE_RATIO = 0.36;

export function VoiceRecorder({
  onResult,
}: {
  onResult: (candidates: Candidate[]) => void;
}): ReactNode {
  const { t } = useTranslation('personMode');
  const { state } = useHumSearch('voice_person', ({ candidates }) => onResult(candidates));
  const isSearching = state.status === 'uploading';
  // Nothing is announced while recording, because the microphone would pick it up.
  useAnnouncement(isSearching ? t('searching') : null);

  if (state.status === 'failed') return <SongsInvitation />;
  return (
    <PersonScreen>
      <KeepAwake />
      <MenuButton />
      <IllustratedText
        content={{ body: t(isSearching ? 'searching' : 'listening') }}
        renderArtwork={(size) => <RecordingRing size={size} />}
      />
      <View className="pb-8">
        <LevelMeter />
      </View>
    </PersonScreen>
  );
}

/** It shows no digits, because a countdown would feel like a test. */
function RecordingRing({ size }: { size: number }): ReactNode {
  const recorder = useRecorderStore();
  const isRecorded = recorder.status === 'recorded';
  const elapsedSeconds = recorder.status === 'recording' ? recorder.elapsedSeconds : 0;
  return (
    <ProgressRing size={size} ratio={isRecorded ? 1 : elapsedSeconds / LIMITS.humSeconds}>
      {isRecorded ? <Spinner size="large" /> : <Icon name="mic" size={size * ICON_SIZE_RATIO} />}
    </ProgressRing>
  );
}
