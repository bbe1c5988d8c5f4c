import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message';
import { getAppServices } from '../services/app-services';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ErrorText } from './error-text';

export function MicrophoneDeniedState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['recording', 'common', 'errors']);
  const openSettings = useMutation({ mutationFn: () => getAppServices().openSystemSettings() });
  const errorMessage = useErrorMessage(openSettings.error);
  return (
    <EmptyState icon="mic-off" message={t('errors:microphone_denied')} detail={t('deniedDetail')}>
      <Button label={t('openSettings')} icon="settings" onPress={openSettings.mutate} />
      <ErrorText message={errorMessage} />
      <Button label={t('common:tryAgain')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
