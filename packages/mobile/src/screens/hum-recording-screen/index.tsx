import { LIMITS } from '@anouta/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { RecordingPanel } from '../../components/recording-panel';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useHumSearch } from '../../hooks/use-hum-search';
import { useAppNavigation } from '../../navigation/routes';
import { stopRecording, useRecorderStore } from '../../stores/recorder-store';
import { HumFailure } from './hum-failure';

export function HumRecordingScreen(): ReactNode {
  const { t } = useTranslation('recording');
  const navigation = useAppNavigation();
  const isRecording = useRecorderStore((recorder) => recorder.status === 'recording');
  const { state, retrySearch } = useHumSearch('hum', ({ candidates }) =>
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: { screen: 'Results', params: { candidates }, initial: false, pop: true },
    }),
  );
  // Nothing is announced while recording, because the microphone would pick it up.
  useAnnouncement(state.status === 'searching' ? t('searching.title') : null);

  const isQuotaExhausted = state.status === 'failed' && state.reason === 'quota_exhausted';
  useEffect(() => {
    if (isQuotaExhausted) navigation.navigate('Paywall', { reason: 'quota_exhausted' });
  }, [isQuotaExhausted, navigation]);

  if (state.status === 'failed') {
    return (
      <Screen onBack={navigation.goBack}>
        <HumFailure reason={state.reason} hasClip={state.hasClip} onRetry={retrySearch} />
      </Screen>
    );
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <Button label={t('stopAndSearch')} isDisabled={!isRecording} onPress={stopRecording} />
      }
    >
      <View className="grow justify-center gap-4">
        <RecordingPanel maxSeconds={LIMITS.humSeconds} />
        <View className="gap-1">
          <Text variant="heading" role="heading" className="text-center">
            {t(`${state.status}.title`)}
          </Text>
          <Text variant="caption" className="text-center">
            {t(`${state.status}.hint`)}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
