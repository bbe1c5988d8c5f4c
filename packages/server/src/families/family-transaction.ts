import { createFamilyRequiredError } from '../accounts/access';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import { lockFamily } from './family-queries';
import { findRole } from './membership-queries';

/**
 * Runs `operation` in a transaction that holds the family's row lock, so that one family's writes
 * run one at a time and a check followed by a write cannot race. `operation` must query only
 * through `transaction`: waiting for a second connection here can exhaust the pool.
 */
export function runFamilyTransaction<Result>(
  database: Database,
  member: Member,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockFamily(transaction, member.familyId);
    // The member may have been removed while this request waited for the lock.
    if (!(await findRole(transaction, member.familyId, member.userId)))
      throw createFamilyRequiredError();
    return operation(transaction);
  });
}
