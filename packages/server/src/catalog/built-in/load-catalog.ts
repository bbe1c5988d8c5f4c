import type { Database } from '../../database/connection';
import {
  getCatalogState,
  lockCatalog,
  publishCatalogChange,
  updateBuiltInDigest,
} from '../catalog-state-queries';
import { BUILT_IN_DIRECTORY, computeCatalogDigest } from './catalog-files';
import {
  deleteBuiltInMelodiesExcept,
  retireBuiltInSongsExcept,
  upsertBuiltInMelodies,
  upsertBuiltInSongs,
} from './load-queries';
import { readBuiltInCatalog } from './read-catalog';

/** Brings the database up to date with the catalog's files. Several processes may call it at once. */
export async function loadBuiltInCatalog(
  database: Database,
  directory = BUILT_IN_DIRECTORY,
): Promise<void> {
  const digest = computeCatalogDigest(directory);
  // Checked first without the lock, so that a running import does not delay a server's start.
  if ((await getCatalogState(database)).builtInDigest === digest) return;

  const { songs, tunes } = readBuiltInCatalog(directory);
  await database.transaction().execute(async (transaction) => {
    if ((await lockCatalog(transaction)).builtInDigest === digest) return;
    await upsertBuiltInMelodies(transaction, tunes);
    await upsertBuiltInSongs(transaction, songs);
    await retireBuiltInSongsExcept(
      transaction,
      songs.map(({ id }) => id),
    );
    await deleteBuiltInMelodiesExcept(
      transaction,
      tunes.map(({ id }) => id),
    );
    await updateBuiltInDigest(transaction, digest);
    await publishCatalogChange(transaction);
  });
}
