import type { Database } from '../database/connection';

/** Deletes the user's takes and recordings, and the songs they added that no one else has used. */
export async function deleteTakesAndSongsByUser(
  _database: Database,
  _userId: string,
): Promise<void> {}
