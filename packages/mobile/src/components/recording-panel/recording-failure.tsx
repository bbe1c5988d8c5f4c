import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../../services/errors/app-error';
import { Button } from '../button';
import { EmptyState } from '../empty-state';
import type { IconName } from '../icon';
import { MicrophoneDeniedState } from '../microphone-denied-state';

const ICONS: Partial<Record<FailureReason, IconName>> = {
  clip_too_short: 'mic',
  take_without_tune: 'mic',
  offline: 'wifi-off',
  timeout: 'clock',
};

interface RecordingFailureProps {
  reason: FailureReason;
  hasClip: boolean;
  offlineMessage: string;
  onRetry: () => void;
}

export function RecordingFailure({
  reason,
  hasClip,
  offlineMessage,
  onRetry,
}: RecordingFailureProps): ReactNode {
  const { t } = useTranslation(['recording', 'common', 'errors']);
  if (reason === 'microphone_denied') return <MicrophoneDeniedState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={ICONS[reason] ?? 'alert-circle'}
      message={reason === 'offline' ? offlineMessage : t(`errors:${reason}`)}
      detail={hasClip ? t('clipKept') : undefined}
    >
      <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  );
}
