import type { Author } from '@anouta/core';
import type { NotNull } from 'kysely';
import { selectAuthor } from '../accounts/user-queries';
import type { Database } from '../database/connection';
import type { Media } from '../http/send-media';

interface RecordedTake {
  id: string;
  songId: string;
  singer: Author | null;
}

/** The latest take with a recording of each song that has one. */
export function listLatestRecordedTakes(
  database: Database,
  familyId: string,
  songIds: string[],
): Promise<RecordedTake[]> {
  return database
    .selectFrom('takes')
    .distinctOn('songId')
    .select(['id', 'songId', selectAuthor('takes.singerId').as('singer')])
    .where('familyId', '=', familyId)
    .where((eb) => eb('songId', '=', eb.fn.any(eb.val(songIds))))
    .where('recording', 'is not', null)
    .orderBy('songId')
    .orderBy('sequence', 'desc')
    .execute();
}

/** Undefined unless the user is still a member of the take's family. */
export function findRecording(
  database: Database,
  takeId: string,
  userId: string,
): Promise<Media | undefined> {
  return database
    .selectFrom('takes')
    .innerJoin('memberships', 'memberships.familyId', 'takes.familyId')
    .select(['recording as bytes', 'recordingMediaType as mediaType'])
    .where('takes.id', '=', takeId)
    .where('memberships.userId', '=', userId)
    .where('recording', 'is not', null)
    .$narrowType<{ bytes: NotNull; mediaType: NotNull }>()
    .executeTakeFirst();
}
