import { getMonthStart, LIMITS, type Entitlement } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { getPlanState, updateQuota, type PlanState } from './plan-queries';

export async function getEntitlement(
  database: Database,
  member: Member,
  now: Date,
): Promise<Entitlement> {
  const state = await getPlanState(database, member);
  const { plan, expiresAt } = selectPlan(state, now);
  // The quota month only moves forward, so a change of time zone cannot bring a month back.
  const deviceMonth = getMonthStart(now, member.timeZone ?? state.timeZone);
  const isNewMonth = deviceMonth > state.quotaMonth;
  const searchCount = isNewMonth ? 0 : state.quotaSearchCount;
  return {
    plan,
    expiresAt,
    isTrialAvailable: isTrialAvailable(state),
    humSearchesThisMonth: searchCount,
    searchesLeft: plan === 'free' ? Math.max(0, LIMITS.freeSearchesPerMonth - searchCount) : null,
    periodStart: isNewMonth ? deviceMonth : state.quotaMonth,
  };
}

/** The user's flag stops a second trial in a newly created family. */
export function isTrialAvailable(state: PlanState): boolean {
  return state.trialExpiresAt === null && !state.hasUserUsedTrial;
}

export async function requirePlan(database: Database, member: Member, now: Date): Promise<void> {
  if (selectPlan(await getPlanState(database, member), now).plan === 'free') {
    throw new ApiError('plan_required', 'The family needs a trial or Premium plan.');
  }
}

export async function requireSearchQuota(
  database: Database,
  member: Member,
  now: Date,
): Promise<Entitlement> {
  const entitlement = await getEntitlement(database, member, now);
  if (entitlement.searchesLeft === 0) {
    throw new ApiError(
      'quota_exhausted',
      `The family has used its ${LIMITS.freeSearchesPerMonth} free searches this month.`,
    );
  }
  return entitlement;
}

/** Spends one free search, unless the family has a plan. Call it in `runFamilyTransaction`. */
export async function chargeSearch(
  transaction: Database,
  member: Member,
  now: Date,
): Promise<void> {
  const { plan, periodStart, humSearchesThisMonth } = await requireSearchQuota(
    transaction,
    member,
    now,
  );
  if (plan === 'free')
    await updateQuota(transaction, member.familyId, periodStart, humSearchesThisMonth + 1);
}

function selectPlan(
  { premiumExpiresAt, trialExpiresAt }: PlanState,
  now: Date,
): Pick<Entitlement, 'plan' | 'expiresAt'> {
  if (premiumExpiresAt && premiumExpiresAt > now)
    return { plan: 'premium', expiresAt: premiumExpiresAt.toISOString() };
  if (trialExpiresAt && trialExpiresAt > now)
    return { plan: 'trial', expiresAt: trialExpiresAt.toISOString() };
  return { plan: 'free', expiresAt: null };
}
