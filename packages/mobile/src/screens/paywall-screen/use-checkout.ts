import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BillingService } from '../../services/billing/billing-service';
import { AppError } from '../../services/errors/app-error';
import { getAccount, hasPlan } from '../../stores/account-store';
import { redeemPurchase } from '../../stores/purchase-sync';
import { refreshAccount } from '../../stores/session-store';

type PaidPlan = Parameters<BillingService['purchase']>[0];
type CheckoutOutcome = 'accepted' | 'deferred' | 'cancelled' | 'nothing_to_restore';

export type Checkout = UseMutationResult<CheckoutOutcome, Error, PaidPlan | 'restore'>;

/** One mutation serves purchase and restore, so that only the latest outcome is shown. */
export function useCheckout(billing: BillingService): Checkout {
  return useMutation({
    mutationFn: (request) =>
      request === 'restore' ? restorePurchase(billing) : purchasePlan(billing, request),
  });
}

async function purchasePlan(billing: BillingService, plan: PaidPlan): Promise<CheckoutOutcome> {
  // Nobody is charged while the server is unreachable, or for what another member has just bought.
  await refreshAccount();
  const account = getAccount();
  if (!account?.family || hasPlan(account)) return 'cancelled';
  if (plan === 'trial' && !account.family.entitlement.isTrialAvailable)
    throw new AppError('trial_used');

  const purchase = await billing.purchase(plan);
  return purchase ? redeemPurchase(purchase) : 'cancelled';
}

async function restorePurchase(billing: BillingService): Promise<CheckoutOutcome> {
  const purchase = await billing.restore();
  return purchase && purchase.plan !== 'free' ? redeemPurchase(purchase) : 'nothing_to_restore';
}
