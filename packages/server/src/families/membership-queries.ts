import type { Family, Role } from '@anouta/core';
import type { Database } from '../database/connection';

/** False when the user already belongs to a family. */
export async function insertMembership(
  database: Database,
  familyId: string,
  userId: string,
  role: Role,
): Promise<boolean> {
  const row = await database
    .insertInto('memberships')
    .values({ familyId, userId, role })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .returning('userId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function findRole(
  database: Database,
  familyId: string,
  userId: string,
): Promise<Role | undefined> {
  const row = await database
    .selectFrom('memberships')
    .select('role')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.role;
}

/** In order of joining. */
export async function listMembers(
  database: Database,
  familyId: string,
): Promise<Family['members']> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['id', 'displayName', 'role', 'joinedAt'])
    .where('familyId', '=', familyId)
    .orderBy('joinedAt')
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export async function promoteToOwner(database: Database, userId: string): Promise<void> {
  await database
    .updateTable('memberships')
    .set({ role: 'owner' })
    .where('userId', '=', userId)
    .execute();
}

export async function deleteMembership(
  database: Database,
  familyId: string,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('memberships')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .execute();
}
