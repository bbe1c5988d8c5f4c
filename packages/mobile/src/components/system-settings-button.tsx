import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message';
import { getAppServices } from '../services/app-services';
import { Button } from './button';
import { ErrorText } from './error-text';

export function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation('recording');
  const { mutate, error } = useMutation({
    mutationFn: () => getAppServices().openSystemSettings(),
  });
  const errorMessage = useErrorMessage(error);
  return (
    <>
      <Button label={t('openSettings')} icon="settings" onPress={mutate} />
      <ErrorText message={errorMessage} />
    </>
  );
}
