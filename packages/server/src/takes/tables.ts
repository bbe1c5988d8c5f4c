import type { PitchLine, Take } from '@anouta/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface TakeTables {
  takes: {
    id: string;
    familyId: string;
    songId: string;
    singerId: string;
    source: Take['source'];
    pitchLine: JSONColumnType<PitchLine>;
    /** The uploaded file. Null unless the singer chose to keep it. */
    recording: Buffer | null;
    recordingMediaType: string | null;
    createdAt: Date;
    sequence: Generated<string>;
  };
}
