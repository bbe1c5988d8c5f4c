import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message';
import { signOut } from '../stores/session-store';
import { Button } from './button';
import { ErrorText } from './error-text';

/** Signs out from the screens that come before Settings is reachable. */
export function SwitchAccountButton(): ReactNode {
  const { t } = useTranslation('signIn');
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut });
  const errorMessage = useErrorMessage(error);
  return (
    <>
      <Button label={t('switchAccount')} variant="secondary" isBusy={isPending} onPress={mutate} />
      <ErrorText message={errorMessage} />
    </>
  );
}
