import type { CreateFamilyRequest, Person, UpdatePersonRequest } from '@anouta/core';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { FamilyTables } from './tables';

type FamilyTable = FamilyTables['families'];

export type Invitation = Pick<FamilyTable, 'inviteCode' | 'inviteCodeExpiresAt'>;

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

export function findFamilyByInviteCode(
  database: Database,
  inviteCode: string,
): Promise<Selectable<FamilyTable> | undefined> {
  return database
    .selectFrom('families')
    .selectAll()
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
}

export async function updateInvitation(
  database: Database,
  familyId: string,
  invitation: Invitation,
): Promise<void> {
  await database.updateTable('families').set(invitation).where('id', '=', familyId).execute();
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
