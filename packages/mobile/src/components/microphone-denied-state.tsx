import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { SystemSettingsButton } from './system-settings-button';

export function MicrophoneDeniedState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['recording', 'common', 'errors']);
  return (
    <EmptyState icon="mic-off" message={t('errors:microphone_denied')} detail={t('deniedDetail')}>
      <SystemSettingsButton />
      <Button label={t('common:tryAgain')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
