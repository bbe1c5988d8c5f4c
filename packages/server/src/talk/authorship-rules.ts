import type { Author } from '@anouta/core';
import type { Member } from '../accounts/caller';
import type { Database } from '../database/connection';
import { ApiError } from '../http/api-error';
import { hasTombstone } from './tombstone-queries';

export function requireAuthor(member: Member, author: Author | null): void {
  if (author?.id !== member.userId)
    throw new ApiError('forbidden', 'The record with this id has another author.');
}

export async function rejectDeletedId(
  database: Database,
  familyId: string,
  id: string,
): Promise<void> {
  if (await hasTombstone(database, familyId, id))
    throw new ApiError('deleted', `The record with the id ${id} has been deleted.`);
}
