import type { Database } from '../database/connection';

export async function replaceSignInCode(
  database: Database,
  email: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  const code = { codeHash, expiresAt, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values({ email, ...code })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
    .execute();
}

/** Counts an attempt atomically. False when the code is absent, expired or out of attempts. */
export async function countSignInAttempt(
  database: Database,
  email: string,
  maxAttempts: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttempts)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** True for exactly one of several parallel calls with the correct hash. */
export async function deleteSignInCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
