import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { FailureReason } from '../../services/errors/app-error';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import type { IconName } from '../icon';
import { MicrophoneDeniedState } from '../microphone-denied-state';
import { Screen } from '../screen';

const ICONS: Partial<Record<FailureReason, IconName>> = {
  clip_too_short: 'mic',
  take_without_tune: 'mic',
  offline: 'wifi-off',
  timeout: 'clock',
};

interface RecordingFailureProps {
  failure: { reason: FailureReason; hasClip: boolean };
  offlineMessage: string;
  onRetry: () => void;
}

/** The screen that replaces the recorder when the recording or its upload fails. */
export function RecordingFailure({
  failure: { reason, hasClip },
  offlineMessage,
  onRetry,
}: RecordingFailureProps): ReactNode {
  const { t } = useTranslation(['recording', 'common', 'errors']);
  const navigation = useAppNavigation();
  return (
    <Screen onBack={navigation.goBack}>
      {reason === 'microphone_denied' ? (
        <MicrophoneDeniedState onRetry={onRetry} />
      ) : (
        <EmptyState
          icon={ICONS[reason] ?? 'alert-circle'}
          message={reason === 'offline' ? offlineMessage : t(`errors:${reason}`)}
          detail={hasClip ? t('clipKept') : undefined}
        >
          <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
