import type { CreateFamilyRequest, Person, UpdatePersonRequest } from '@anouta/core';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { FamilyTables } from './tables';

type FamilyTable = FamilyTables['families'];

export async function insertFamily(
  database: Database,
  family: Insertable<FamilyTable>,
  person: CreateFamilyRequest['person'],
): Promise<string> {
  const { id } = await database
    .insertInto('families')
    .values(family)
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('personProfiles')
    .values({ ...person, familyId: id })
    .execute();
  return id;
}

export function getFamilyRow(
  database: Database,
  familyId: string,
): Promise<Selectable<FamilyTable>> {
  return database
    .selectFrom('families')
    .selectAll()
    .where('id', '=', familyId)
    .executeTakeFirstOrThrow();
}

export async function findFamilyIdByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<string | undefined> {
  const family = await database
    .selectFrom('families')
    .select('id')
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  return family?.id;
}

export async function updateInviteCode(
  database: Database,
  familyId: string,
  inviteCode: string,
): Promise<void> {
  await database.updateTable('families').set({ inviteCode }).where('id', '=', familyId).execute();
}

/** Blocks other transactions that lock the family, but not inserts that only reference it. */
export async function lockFamily(transaction: Database, familyId: string): Promise<void> {
  await transaction
    .selectFrom('families')
    .select('id')
    .where('id', '=', familyId)
    .forNoKeyUpdate()
    .execute();
}

export async function deleteFamily(database: Database, familyId: string): Promise<void> {
  await database.deleteFrom('families').where('id', '=', familyId).execute();
}

export function getPerson(database: Database, familyId: string): Promise<Person> {
  return database
    .selectFrom('personProfiles')
    .select(['name', 'birthYear', 'hometownRegion', 'youthRegion', 'textScale'])
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
}

export async function updatePersonProfile(
  database: Database,
  familyId: string,
  changes: UpdatePersonRequest,
): Promise<void> {
  // Setting familyId keeps the statement valid when `changes` is empty.
  await database
    .updateTable('personProfiles')
    .set({ ...changes, familyId })
    .where('familyId', '=', familyId)
    .execute();
}
