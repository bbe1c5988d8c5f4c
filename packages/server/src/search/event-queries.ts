import type { Selectable } from 'kysely';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import type { SearchTables } from './tables';

type SearchEvent = Selectable<SearchTables['searchEvents']>;
type NewSearchEvent = Pick<SearchEvent, 'type' | 'status' | 'candidates' | 'createdAt'> &
  Partial<Pick<SearchEvent, 'query' | 'clipDigest'>>;

export async function insertSearchEvent(
  database: Database,
  { familyId, userId }: Member,
  event: NewSearchEvent,
): Promise<void> {
  await database
    .insertInto('searchEvents')
    .values({ ...event, familyId, userId, candidates: JSON.stringify(event.candidates) })
    .execute();
}

export async function hasSearchedClip(
  database: Database,
  familyId: string,
  clipDigest: string,
  since: Date,
): Promise<boolean> {
  const event = await database
    .selectFrom('searchEvents')
    .select('id')
    .where('familyId', '=', familyId)
    .where('clipDigest', '=', clipDigest)
    .where('createdAt', '>=', since)
    .limit(1)
    .executeTakeFirst();
  return event !== undefined;
}
