import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useRecorderStore } from '../../stores/recorder-store';

const BAR_COUNT = 27;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 48;

/**
 * Draws the recorder's latest levels as a scrolling waveform. With reduced motion the bars stand
 * still and light up from the left instead.
 */
export function LevelMeter(): ReactNode {
  const { t } = useTranslation('recording');
  const isMotionReduced = useReducedMotion();
  const recorder = useRecorderStore();
  const levels = recorder.status === 'recording' ? recorder.levels : [];
  const currentLevel = levels.at(-1) ?? 0;

  function renderBar(index: number): ReactNode {
    const level = isMotionReduced ? 0.5 : (levels.at(index - BAR_COUNT) ?? 0);
    const isLit = isMotionReduced ? index < currentLevel * BAR_COUNT : level > 0;
    return (
      <View
        key={index}
        className={`w-[5px] rounded-full ${isLit ? 'bg-primary' : 'bg-frame'}`}
        style={{ height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) }}
      />
    );
  }

  return (
    <View
      accessible
      role="meter"
      aria-label={t('level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(currentLevel * 100)}
      className="flex-row items-center justify-center gap-[5px]"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => renderBar(index))}
    </View>
  );
}
