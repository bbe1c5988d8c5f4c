import type { Generated, JSONColumnType } from 'kysely';

export interface SearchTables {
  searchEvents: {
    id: Generated<string>;
    familyId: string;
    userId: string;
    type: 'hum' | 'text' | 'voice_person';
    query: string | null;
    status: 'matched' | 'no_match' | 'failed';
    candidates: JSONColumnType<{ songId: string; confidence?: number }[]>;
    /** The SHA-256 of an upload that counted as a search, by which a retry is recognised. */
    clipDigest: string | null;
    createdAt: Date;
  };
}
