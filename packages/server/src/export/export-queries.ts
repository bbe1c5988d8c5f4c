import type {
  Author,
  CardSetting,
  Language,
  PitchLine,
  ReactionType,
  SongSummary,
  Take,
} from '@anouta/core';
import { selectAuthor } from '../accounts/user-queries';
import type { Database } from '../database/connection';

/** Everything that a family has stored. Each list is in the order of creation. */
export interface FamilyRecords {
  /** The songs that the other lists refer to, and those that the family added. */
  songs: SongSummary[];
  entries: { songId: string; addedBy: Author | null; addedAt: Date }[];
  reactions: {
    id: string;
    songId: string;
    type: ReactionType;
    note: string | null;
    author: Author | null;
    at: Date;
  }[];
  cards: {
    songId: string;
    language: Language;
    story: string | null;
    questions: string[];
    setting: CardSetting;
  }[];
  takes: {
    id: string;
    songId: string;
    source: Take['source'];
    singer: Author | null;
    pitchLine: PitchLine;
    recordingMediaType: string | null;
    createdAt: Date;
  }[];
  messages: {
    id: string;
    author: Author | null;
    text: string;
    forPersonMode: boolean;
    createdAt: Date;
  }[];
  hiddenSongs: { songId: string }[];
}

/** Reads from one snapshot, so that no list refers to a song that is missing from `songs`. */
export function readFamilyRecords(database: Database, familyId: string): Promise<FamilyRecords> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const records = await readSongRecords(transaction, familyId);
      const songIds = new Set(
        Object.values(records).flatMap((rows) => rows.map(({ songId }) => songId)),
      );
      const songs = await transaction
        .selectFrom('songs')
        .select(['id', 'title', 'titleEn', 'artist', 'artistEn', 'year', 'genre'])
        .where((eb) => eb('id', '=', eb.fn.any(eb.val([...songIds]))).or('familyId', '=', familyId))
        .orderBy('year')
        .orderBy('id')
        .execute();
      const messages = await transaction
        .selectFrom('talkPosts')
        .select([
          'id',
          selectAuthor('talkPosts.authorId').as('author'),
          'text',
          'forPersonMode',
          'createdAt',
        ])
        .where('familyId', '=', familyId)
        .where('kind', '=', 'message')
        .orderBy('sequence')
        .execute();
      return { songs, ...records, messages };
    });
}

async function readSongRecords(
  database: Database,
  familyId: string,
): Promise<Omit<FamilyRecords, 'songs' | 'messages'>> {
  return {
    entries: await database
      .selectFrom('albumEntries')
      .select(['songId', selectAuthor('albumEntries.addedBy').as('addedBy'), 'addedAt'])
      .where('familyId', '=', familyId)
      .orderBy('addedAt')
      .execute(),
    reactions: await database
      .selectFrom('reactions')
      .select([
        'id',
        'songId',
        'type',
        'note',
        selectAuthor('reactions.authorId').as('author'),
        'at',
      ])
      .where('familyId', '=', familyId)
      .orderBy('at')
      .execute(),
    cards: await database
      .selectFrom('memoryCards')
      .select(['songId', 'language', 'story', 'questions', 'setting'])
      .where('familyId', '=', familyId)
      .where('story', 'is not', null)
      .orderBy('sequence')
      .execute(),
    takes: await database
      .selectFrom('takes')
      .select([
        'id',
        'songId',
        'source',
        selectAuthor('takes.singerId').as('singer'),
        'pitchLine',
        'recordingMediaType',
        'createdAt',
      ])
      .where('familyId', '=', familyId)
      .orderBy('sequence')
      .execute(),
    hiddenSongs: await database
      .selectFrom('hiddenSongs')
      .select('songId')
      .where('familyId', '=', familyId)
      .orderBy('hiddenAt')
      .execute(),
  };
}
