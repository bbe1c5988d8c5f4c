import { useAppNavigation } from '../navigation/routes';
import { isQuotaExhausted, useFamily } from '../stores/account-store';
import { useOpenPaywall } from './use-open-paywall';

/** Returns the action that opens Hum Recording, by way of the paywall if no free search is left. */
export function useStartHum(): () => void {
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const { entitlement } = useFamily();
  const openRecording = (): void => navigation.navigate('HumRecording');
  return () => {
    if (isQuotaExhausted(entitlement)) openPaywall('quota_exhausted', openRecording);
    else openRecording();
  };
}
