import type { Genre } from '@anouta/core';
import type { Generated } from 'kysely';

export interface CatalogTables {
  songs: {
    id: string;
    familyId: string | null;
    addedBy: string | null;
    title: string;
    titleEn: string | null;
    artist: Generated<string>;
    artistEn: string | null;
    year: number | null;
    genre: Generated<Genre>;
    melodyId: string | null;
  };
}
