import { useAppNavigation } from '../navigation/routes';
import { isQuotaExhausted, useFamily } from '../stores/account-store';

/** Returns the action that opens Hum Recording, or the paywall when no free search is left. */
export function useStartHum(): () => void {
  const navigation = useAppNavigation();
  const { entitlement } = useFamily();
  return () => {
    if (isQuotaExhausted(entitlement))
      navigation.navigate('Paywall', { reason: 'quota_exhausted' });
    else navigation.navigate('HumRecording');
  };
}
