import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { logError } from '../services/errors/log-error';
import { refreshAccount } from '../stores/session-store';

/** Refetches the account when the screen gains focus. No event announces that a plan expired. */
export function useAccountRefresh(): void {
  useFocusEffect(
    useCallback(() => {
      refreshAccount().catch(logError);
    }, []),
  );
}
