import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import type { PlanTables } from './tables';

type Subscription = PlanTables['subscriptions'];
type Trial = PlanTables['trials'];

export interface PlanState {
  timeZone: string;
  quotaMonth: string;
  quotaSearchCount: number;
  premiumExpiresAt: Date | null;
  trialExpiresAt: Date | null;
  trialTransactionId: string | null;
  hasUserUsedTrial: boolean | null;
}

export function getPlanState(database: Database, { familyId, userId }: Member): Promise<PlanState> {
  return database
    .selectFrom('families')
    .leftJoin('trials', 'trials.familyId', 'families.id')
    .select((eb) => [
      'timeZone',
      'quotaMonth',
      'quotaSearchCount',
      'trials.expiresAt as trialExpiresAt',
      'trials.transactionId as trialTransactionId',
      eb
        .selectFrom('users')
        .select('hasUsedTrial')
        .where('users.id', '=', userId)
        .as('hasUserUsedTrial'),
      eb
        .selectFrom('subscriptions')
        .innerJoin('memberships', 'memberships.userId', 'subscriptions.userId')
        .select(({ fn }) => fn.max('subscriptions.expiresAt').as('latestExpiry'))
        .where('memberships.familyId', '=', familyId)
        .as('premiumExpiresAt'),
    ])
    .where('families.id', '=', familyId)
    .executeTakeFirstOrThrow();
}

export async function updateQuota(
  database: Database,
  familyId: string,
  quotaMonth: string,
  quotaSearchCount: number,
): Promise<void> {
  await database
    .updateTable('families')
    .set({ quotaMonth, quotaSearchCount })
    .where('id', '=', familyId)
    .execute();
}

export function findSubscription(
  database: Database,
  userId: string,
  source: Subscription['source'],
): Promise<Subscription | undefined> {
  return database
    .selectFrom('subscriptions')
    .selectAll()
    .where('userId', '=', userId)
    .where('source', '=', source)
    .executeTakeFirst();
}

export async function upsertSubscription(
  database: Database,
  subscription: Subscription,
): Promise<void> {
  await database
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(subscription))
    .execute();
}

export async function insertTrial(database: Database, trial: Trial): Promise<void> {
  await database.insertInto('trials').values(trial).execute();
}

export async function expireTransaction(
  database: Database,
  transactionId: string,
  now: Date,
): Promise<void> {
  for (const table of ['subscriptions', 'trials'] as const) {
    await database
      .updateTable(table)
      .set({ expiresAt: now })
      .where('transactionId', '=', transactionId)
      .where('expiresAt', '>', now)
      .execute();
  }
}
