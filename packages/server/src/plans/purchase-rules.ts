import { LIMITS, type Entitlement } from '@anouta/core';
import type { Member } from '../accounts/caller';
import { updateUser } from '../accounts/user-queries';
import type { ServerContext } from '../context';
import { isUniqueViolation, type Database } from '../database/connection';
import { runFamilyTransaction } from '../families/family-transaction';
import { ApiError } from '../http/api-error';
import { addDays } from '../time';
import { getEntitlement, isTrialAvailable } from './entitlement-rules';
import {
  expireTransaction,
  findSubscription,
  getPlanState,
  insertTrial,
  upsertSubscription,
} from './plan-queries';
import type { VerifiedPurchase } from './receipt-verifier';

/** Records a purchase or a restore. The plan comes from the verifier, never from the request. */
export async function redeemReceipt(
  context: ServerContext,
  member: Member,
  receipt: string,
): Promise<Entitlement> {
  if (!context.receiptVerifier)
    throw new ApiError('purchases_unavailable', 'This server has no receipt verifier.');
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError('receipt_invalid', 'The store rejected receipt.');

  const now = context.getNow();
  try {
    await runFamilyTransaction(context.database, member, (transaction) => {
      if (purchase.plan === 'trial') return recordTrial(transaction, member, purchase, now);
      if (purchase.plan === 'premium')
        return recordSubscription(transaction, member.userId, purchase);
      return expireTransaction(transaction, purchase.transactionId, now);
    });
  } catch (error) {
    if (isUniqueViolation(error))
      throw new ApiError('receipt_used', 'receipt belongs to another account.');
    throw error;
  }
  context.realtime.emitToFamily(member.familyId, 'family:changed');
  return getEntitlement(context.database, member, now);
}

/** Adds `days` of Premium after any that an operator granted earlier, and returns the expiry. */
export async function grantPremium(
  database: Database,
  userId: string,
  days: number,
  now: Date,
): Promise<Date> {
  const existing = await findSubscription(database, userId, 'operator');
  const expiresAt = addDays(existing && existing.expiresAt > now ? existing.expiresAt : now, days);
  await upsertSubscription(database, {
    userId,
    source: 'operator',
    transactionId: null,
    expiresAt,
  });
  return expiresAt;
}

async function recordTrial(
  transaction: Database,
  member: Member,
  { transactionId, expiresAt }: VerifiedPurchase,
  now: Date,
): Promise<void> {
  const state = await getPlanState(transaction, member);
  if (state.trialTransactionId === transactionId) return;
  if (!isTrialAvailable(state))
    throw new ApiError('trial_used', 'The family or the user has had a trial.');
  const latestExpiry = addDays(now, LIMITS.trialDays);
  await insertTrial(transaction, {
    familyId: member.familyId,
    transactionId,
    expiresAt: expiresAt < latestExpiry ? expiresAt : latestExpiry,
  });
  await updateUser(transaction, member.userId, { hasUsedTrial: true });
}

async function recordSubscription(
  transaction: Database,
  userId: string,
  { transactionId, expiresAt }: VerifiedPurchase,
): Promise<void> {
  const existing = await findSubscription(transaction, userId, 'store');
  // Restoring an old receipt must not shorten a current subscription.
  if (existing && existing.expiresAt > expiresAt) return;
  await upsertSubscription(transaction, { userId, source: 'store', transactionId, expiresAt });
}
