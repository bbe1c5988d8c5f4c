import type { Melody, MelodyIndex } from '@anouta/melody';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { getTakesVersion, listTakeMelodies } from './tune-queries';

const MAX_CACHED_FAMILIES = 1000;
const MAX_CACHED_TAKES = 20_000;

export interface TakeIndexCache {
  /** Returns null when the family has no takes. */
  getIndex(familyId: string, catalogRevision: number): Promise<MelodyIndex | null>;
}

/** Checks the database on every use, so a take that another server stored is found at once. */
export function createTakeIndexCache(
  database: Database,
  buildIndex: (melodies: Melody[]) => Promise<MelodyIndex>,
): TakeIndexCache {
  const cache = new LRUCache<string, { version: string; index: MelodyIndex }>({
    max: MAX_CACHED_FAMILIES,
    maxSize: MAX_CACHED_TAKES,
  });
  return {
    async getIndex(familyId, catalogRevision) {
      const { takeCount, lastSequence } = await getTakesVersion(database, familyId);
      if (takeCount === 0) return null;
      // An import can give a taught song a score, which changes the tune id of its takes.
      const version = [catalogRevision, takeCount, lastSequence].join(':');
      const cached = cache.get(familyId);
      if (cached?.version === version) return cached.index;

      const index = await buildIndex(await listTakeMelodies(database, familyId));
      cache.set(familyId, { version, index }, { size: takeCount });
      return index;
    },
  };
}
