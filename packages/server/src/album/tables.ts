import type { ReactionType } from '@anouta/core';
import type { Generated } from 'kysely';

export interface AlbumTables {
  albumEntries: {
    familyId: string;
    songId: string;
    addedBy: string | null;
    addedAt: Date;
    /** Takes a new value with each reaction, and orders the album. */
    activitySequence: Generated<string>;
  };
  reactions: {
    id: string;
    familyId: string;
    songId: string;
    type: ReactionType;
    note: string | null;
    authorId: string | null;
    at: Date;
  };
  hiddenSongs: { familyId: string; songId: string; hiddenAt: Generated<Date> };
}
