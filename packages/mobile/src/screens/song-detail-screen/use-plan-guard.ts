import { useOpenPaywall } from '../../hooks/use-open-paywall';
import { useHasPlan } from '../../stores/account-store';

/** Returns a function that runs `action` at once with a plan, and otherwise after a purchase. */
export function usePlanGuard(): (action: () => void) => void {
  const hasPlan = useHasPlan();
  const openPaywall = useOpenPaywall();
  return (action) => (hasPlan ? action() : openPaywall('plan_required', action));
}
