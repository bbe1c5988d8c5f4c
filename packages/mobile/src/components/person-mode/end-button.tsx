import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePersonFontSize } from '../../hooks/use-text-pages';
import { endPersonMode } from '../../stores/person-mode-store';
import { HoldRing } from './hold-ring';
import { PersonText } from './person-text';

const HOLD_DURATION_MS = 2000;
const HINT_DURATION_MS = 2000;
/** Larger than any button, so that the hold is cancelled by leaving it and never by a tremor. */
const MAX_DRIFT_DISTANCE = 2000;

/**
 * Ends person mode after an unbroken hold. Pressable's long press is unsuitable: 10 px of drift
 * cancels it, and it tracks the first finger on the screen, which may be a resting thumb. This
 * gesture is timed natively, and the system cancels it when the app leaves the foreground.
 */
export function EndButton(): ReactNode {
  const { t } = useTranslation('personMode');
  const fontSize = usePersonFontSize();
  const [status, setStatus] = useState<'idle' | 'holding' | 'released'>('idle');

  const holdGesture = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAX_DRIFT_DISTANCE)
        .shouldCancelWhenOutside(true)
        .onBegin(() => setStatus('holding'))
        .onStart(() => endPersonMode())
        .onFinalize(() => setStatus('released')),
    [],
  );

  useEffect(() => {
    if (status !== 'released') return;
    const timer = setTimeout(() => setStatus('idle'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const surface = status === 'holding' ? 'border-primary bg-input' : 'border-control bg-page';
  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t(status === 'idle' ? 'end.label' : 'end.holdLabel')}
        accessibilityHint={t('end.accessibilityHint')}
        // A named action is as deliberate as the hold. `activate` would be a plain tap.
        accessibilityActions={[{ name: 'end', label: t('end.action') }]}
        onAccessibilityAction={endPersonMode}
        className={`min-h-person-target flex-row items-center justify-center gap-4 rounded-full border ${surface}`}
      >
        <HoldRing isFilling={status === 'holding'} durationMs={HOLD_DURATION_MS} />
        <PersonText isLabel fontSize={fontSize} className="min-w-30">
          {t(status === 'idle' ? 'end.label' : 'end.holdHint')}
        </PersonText>
      </View>
    </GestureDetector>
  );
}
