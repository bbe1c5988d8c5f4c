import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRecorderStore } from '../../stores/recorder-store';
import { KeepAwake } from '../keep-awake';
import { ProgressRing } from '../progress-ring';
import { Spinner } from '../spinner';
import { Text } from '../text';
import { LevelMeter } from './level-meter';

const MAX_RING_SIZE = 260;
const RING_HEIGHT_RATIO = 0.31;

interface RecordingPanelProps {
  maxSeconds: number;
  title: string;
  hint: string;
}

/** The recorder's countdown and level meter. It keeps the screen awake while it is shown. */
export function RecordingPanel({ maxSeconds, title, hint }: RecordingPanelProps): ReactNode {
  return (
    <View className="grow justify-center gap-4">
      <KeepAwake />
      <Countdown maxSeconds={maxSeconds} />
      <LevelMeter />
      <View className="gap-1">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

function Countdown({ maxSeconds }: { maxSeconds: number }): ReactNode {
  const { t } = useTranslation('recording');
  const { height } = useWindowDimensions();
  const recorder = useRecorderStore();
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(height * RING_HEIGHT_RATIO));

  if (recorder.status !== 'recording') {
    return (
      <ProgressRing size={ringSize} ratio={recorder.status === 'recorded' ? 1 : 0}>
        <Spinner size="large" />
      </ProgressRing>
    );
  }

  const secondsLeft = Math.ceil(maxSeconds - recorder.elapsedSeconds);
  return (
    <ProgressRing size={ringSize} ratio={recorder.elapsedSeconds / maxSeconds}>
      <Text variant="display" role="timer" aria-label={t('secondsLeft', { count: secondsLeft })}>
        {secondsLeft}
      </Text>
    </ProgressRing>
  );
}
