import type { CardSetting, Language, MemoryCard } from '@anouta/core';
import type { Generated, Selectable } from 'kysely';

export interface CardTables {
  memoryCards: {
    id: Generated<string>;
    sequence: Generated<string>;
    familyId: string;
    songId: string;
    language: Language;
    status: MemoryCard['status'];
    /** `story`, `questions` and `setting` hold the last good card, whatever `status` is. */
    story: string | null;
    questions: Generated<string[]>;
    setting: CardSetting;
    /** Successful regenerations in this language. The limit applies to the sum for the song. */
    regenCount: Generated<number>;
    createdAt: Generated<Date>;

    /** The only job that may finish the card. Null unless `status` is pending. */
    jobId: string | null;
    /** `requestedSetting`, `requestedAt` and `isRegeneration` describe the latest job. */
    requestedSetting: CardSetting;
    requestedAt: Generated<Date>;
    isRegeneration: boolean;
    /** Renewed by the server that runs the job. Null while the job waits in the queue. */
    leaseExpiresAt: Date | null;
  };
}

export type CardRow = Selectable<CardTables['memoryCards']>;
