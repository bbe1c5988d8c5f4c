import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import type { IconName } from '../../components/icon';
import { MicrophoneDeniedState } from '../../components/microphone-denied-state';
import type { FailureReason } from '../../services/errors/app-error';

const ICONS: Partial<Record<FailureReason, IconName>> = {
  clip_too_short: 'mic',
  offline: 'wifi-off',
  timeout: 'clock',
};

interface HumFailureProps {
  reason: FailureReason;
  hasClip: boolean;
  onRetry: () => void;
}

export function HumFailure({ reason, hasClip, onRetry }: HumFailureProps): ReactNode {
  const { t } = useTranslation(['recording', 'common', 'errors']);
  if (reason === 'microphone_denied') return <MicrophoneDeniedState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={ICONS[reason] ?? 'alert-circle'}
      message={reason === 'offline' ? t('offline') : t(`errors:${reason}`)}
      detail={hasClip ? t('clipKept') : undefined}
    >
      <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  );
}
