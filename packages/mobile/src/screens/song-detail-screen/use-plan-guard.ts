import { useAppNavigation } from '../../navigation/routes';
import { useFamily } from '../../stores/account-store';

/** Returns a function that runs `action` if the family has a plan, and opens the paywall if not. */
export function usePlanGuard(): (action: () => void) => void {
  const navigation = useAppNavigation();
  const { plan } = useFamily().entitlement;
  return (action) => {
    if (plan === 'free') navigation.navigate('Paywall', { reason: 'plan_required' });
    else action();
  };
}
