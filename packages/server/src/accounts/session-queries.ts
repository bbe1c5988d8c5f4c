import type { Role } from '@anouta/core';
import type { Database } from '../database/connection';

export interface ActiveSession {
  sessionId: string;
  userId: string;
  familyId: string | null;
  role: Role | null;
}

export async function insertSession(
  database: Database,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findActiveSessions(
  database: Database,
  sessionIds: string[],
): Promise<ActiveSession[]> {
  return database
    .selectFrom('sessions')
    .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select(['sessions.id as sessionId', 'sessions.userId', 'familyId', 'role'])
    .where((eb) => eb('sessions.id', '=', eb.fn.any(eb.val(sessionIds))))
    .execute();
}

/**
 * Moves the session to `generation`. False if it has ended or is at a later one. It can be several
 * generations behind, after the database has been restored from a backup.
 */
export async function advanceSession(
  database: Database,
  sessionId: string,
  generation: number,
  expiresAt: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sessions')
    .set({ generation, expiresAt })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
