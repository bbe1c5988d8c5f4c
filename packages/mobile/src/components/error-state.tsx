import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../services/errors/app-error';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  reason: FailureReason;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Stands in for content that failed to load, including for lack of a connection. */
export function ErrorState({ reason, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  return (
    <EmptyState
      icon={reason === 'offline' ? 'wifi-off' : 'alert-circle'}
      message={t(`errors:${reason}`)}
    >
      <Button label={t('tryAgain')} icon="refresh-cw" onPress={onRetry} isBusy={isRetrying} />
    </EmptyState>
  );
}
