import { LIMITS } from '@anouta/core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { RecordingPanel } from '../../components/recording-panel';
import { RecordingFailure } from '../../components/recording-panel/recording-failure';
import { Screen } from '../../components/screen';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useHumSearch } from '../../hooks/use-hum-search';
import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { useAppNavigation } from '../../navigation/routes';
import { stopRecording, useRecorderStore } from '../../stores/recorder-store';

export function HumRecordingScreen(): ReactNode {
  const { t } = useTranslation('recording');
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const isRecording = useRecorderStore((recorder) => recorder.status === 'recording');
  const { state, retryUpload } = useHumSearch('hum', ({ candidates }) =>
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: { screen: 'Results', params: { candidates }, initial: false, pop: true },
    }),
  );
  // Nothing is announced while recording, because the microphone would pick it up.
  useAnnouncement(state.status === 'uploading' ? t('searching.title') : null);

  const isQuotaExhausted = state.status === 'failed' && state.reason === 'quota_exhausted';
  const offerPlan = useEffectEvent(() => openPaywall('quota_exhausted', retryUpload));
  useEffect(() => {
    if (isQuotaExhausted) offerPlan();
  }, [isQuotaExhausted]);

  if (state.status === 'failed') {
    return <RecordingFailure failure={state} offlineMessage={t('offline')} onRetry={retryUpload} />;
  }

  const phase = state.status === 'uploading' ? 'searching' : 'recording';
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button label={t('stopAndSearch')} isDisabled={!isRecording} onPress={stopRecording} />
      }
    >
      <RecordingPanel
        maxSeconds={LIMITS.humSeconds}
        title={t(`${phase}.title`)}
        hint={t(`${phase}.hint`)}
      />
    </Screen>
  );
}
