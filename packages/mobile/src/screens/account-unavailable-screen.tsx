import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../components/error-state';
import { Screen } from '../components/screen';
import { SwitchAccountButton } from '../components/switch-account-button';
import { loadAccount, useSessionStore } from '../stores/session-store';

export function AccountUnavailableScreen(): ReactNode {
  const session = useSessionStore();
  const reload = useMutation({ mutationFn: loadAccount });
  if (session.status !== 'unavailable') return null;
  return (
    <Screen>
      <ErrorState reason={session.reason} onRetry={reload.mutate} isRetrying={reload.isPending} />
      <SwitchAccountButton />
    </Screen>
  );
}
