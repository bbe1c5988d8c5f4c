import type { ServerContext } from '../context';
import { listSongCards, type SongKey } from './card-queries';

/** Emits the song's card in every language, because they share one regeneration count. */
export async function emitSongCards(
  { database, realtime }: ServerContext,
  key: SongKey,
): Promise<void> {
  for (const card of await listSongCards(database, key)) {
    realtime.emitToFamily(key.familyId, 'card:changed', card);
  }
}
