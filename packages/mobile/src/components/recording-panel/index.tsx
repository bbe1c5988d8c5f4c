import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRecorderStore } from '../../stores/recorder-store';
import { ProgressRing } from '../progress-ring';
import { Spinner } from '../spinner';
import { Text } from '../text';
import { LevelMeter } from './level-meter';

const MAX_RING_SIZE = 260;
const RING_HEIGHT_RATIO = 0.31;

/** The recorder's countdown and level meter. It keeps the screen awake while it is shown. */
export function RecordingPanel({ maxSeconds }: { maxSeconds: number }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation('recording');
  const { height } = useWindowDimensions();
  const recorder = useRecorderStore();
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(height * RING_HEIGHT_RATIO));

  if (recorder.status !== 'recording') {
    return (
      <View className="gap-4">
        <ProgressRing size={ringSize} ratio={recorder.status === 'recorded' ? 1 : 0}>
          <Spinner size="large" />
        </ProgressRing>
        <LevelMeter levels={[]} />
      </View>
    );
  }

  const secondsLeft = Math.ceil(maxSeconds - recorder.elapsedSeconds);
  return (
    <View className="gap-4">
      <ProgressRing size={ringSize} ratio={recorder.elapsedSeconds / maxSeconds}>
        <Text variant="display" role="timer" aria-label={t('secondsLeft', { count: secondsLeft })}>
          {secondsLeft}
        </Text>
      </ProgressRing>
      <LevelMeter levels={recorder.levels} />
    </View>
  );
}
