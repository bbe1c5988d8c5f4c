import { shallow } from 'zustand/shallow';
import { postReceipt } from '../services/api/accounts-api';
import { getAppServices } from '../services/app-services';
import type { StoreEntitlement } from '../services/billing/billing-service';
import { getFailureReason, isTransientFailure } from '../services/errors/app-error';
import { logError } from '../services/errors/log-error';
import { refetchNeeded } from '../services/realtime/family-socket';
import { createSyncTask } from '../services/sync/sync-task';
import { hasPlan, updateFamily, useAccountStore } from './account-store';
import { familyDataCleared } from './persisted-store';

const purchaseTask = createSyncTask(sendStoreEntitlement);
let acceptedPurchase: StoreEntitlement | null = null;

/**
 * Tells the server of renewals, refunds and receipts that could not be sent. The app store is the
 * durable record of a purchase, so the app persists none.
 */
export function startPurchaseSync(): void {
  refetchNeeded.subscribe(purchaseTask.requestRun);
  // A plan that lapses on the server may have been renewed in the store.
  useAccountStore.subscribe(({ account }, previous) => {
    if (account?.family && !hasPlan(account) && hasPlan(previous.account))
      purchaseTask.requestRun();
  });
  familyDataCleared.subscribe(() => {
    purchaseTask.cancelRuns();
    acceptedPurchase = null;
  });
}

/** `deferred` means that it is retried in the background. Rejects if the server refuses it. */
export async function redeemPurchase(purchase: StoreEntitlement): Promise<'accepted' | 'deferred'> {
  try {
    await sendReceipt(purchase);
    return 'accepted';
  } catch (error) {
    if (!isTransientFailure(getFailureReason(error))) throw error;
    logError(error);
    purchaseTask.requestRun();
    return 'deferred';
  }
}

async function sendStoreEntitlement(): Promise<void> {
  const purchase = await getAppServices().billing?.getEntitlement();
  // A store may keep one receipt over renewals, so `plan` and `expiresAt` are compared too.
  if (purchase && !shallow(purchase, acceptedPurchase)) await sendReceipt(purchase);
}

async function sendReceipt(purchase: StoreEntitlement): Promise<void> {
  const entitlement = await postReceipt(purchase.receipt);
  acceptedPurchase = purchase;
  updateFamily({ entitlement });
}
