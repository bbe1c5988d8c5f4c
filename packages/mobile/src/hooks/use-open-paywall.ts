import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppNavigation, type PaywallReason } from '../navigation/routes';
import { getAccount, hasPlan } from '../stores/account-store';

/**
 * Returns the action that opens the paywall. `resumeAction` runs if the user comes back to the
 * calling screen with a plan.
 */
export function useOpenPaywall(): (reason: PaywallReason, resumeAction?: () => void) => void {
  const navigation = useAppNavigation();
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const resumeAction = pendingAction.current;
      pendingAction.current = undefined;
      if (hasPlan(getAccount())) resumeAction?.();
    }, []),
  );

  return (reason, resumeAction) => {
    pendingAction.current = resumeAction;
    navigation.navigate('Paywall', { reason });
  };
}
